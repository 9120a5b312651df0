import { CONTENT_TYPES } from '@driver-health/core/choices';
import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { ContentEditor } from '@/components/editor/ContentEditor';

export default function EditContentRoute(): ReactNode {
  const { type, id } = useLocalSearchParams<{ type?: string; id?: string }>();
  return (
    <ContentEditor
      key={`${type} ${id}`}
      type={CONTENT_TYPES.find((known) => known === type) ?? 'tip'}
      id={id}
    />
  );
}
