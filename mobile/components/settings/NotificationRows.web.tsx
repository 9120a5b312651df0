import type { ReactNode } from 'react';
import { Row } from '@/components/ui/Row';
import { NewsletterToggle } from './NewsletterToggle';
import { useSettingChange } from './useSettingChange';

export function NotificationRows(): ReactNode {
  const change = useSettingChange();
  return (
    <>
      <Row
        icon="alarm-outline"
        iconTone="quiet"
        title="Daily tip reminder"
        detail="Set it in the phone app. A browser cannot remind you."
      />
      <NewsletterToggle onChange={(newsletterPush) => change({ newsletterPush })} />
    </>
  );
}
