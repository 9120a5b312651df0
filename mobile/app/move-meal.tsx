import type { ReactNode } from 'react';
import { CarryMeal } from '@/components/food/CarryMeal';

export default function MoveMeal(): ReactNode {
  return <CarryMeal verb="Move" />;
}
