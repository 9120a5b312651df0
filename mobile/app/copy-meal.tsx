import type { ReactNode } from 'react';
import { CarryMeal } from '@/components/food/CarryMeal';

export default function CopyMeal(): ReactNode {
  return <CarryMeal verb="Copy" />;
}
