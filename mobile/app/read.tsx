import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { Reader } from '@/components/content/Reader';

export default function ReadRoute(): ReactNode {
  return <Reader id={useLocalSearchParams<{ id?: string }>().id} />;
}
