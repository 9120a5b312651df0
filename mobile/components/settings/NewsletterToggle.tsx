import type { ReactNode } from 'react';
import { ToggleRow } from '@/components/ui/ToggleRow';
import { useProfile } from '@/context/DiaryContext';

export function NewsletterToggle({ onChange }: { onChange(on: boolean): unknown }): ReactNode {
  return (
    <ToggleRow
      divided
      icon="newspaper-outline"
      title="Newsletter notifications"
      detail="Only while the app is open. A new issue always gets a dot under Company."
      value={useProfile().newsletterPush}
      onChange={onChange}
    />
  );
}
