import type { ReactNode } from 'react';
import { Card } from '@/components/ui/Card';
import { Txt } from '@/components/ui/Txt';

/** The short form of docs/privacy.md. */
export function PrivacyNote(): ReactNode {
  return (
    <Card eyebrow="Your privacy">
      <Txt variant="caption" tone="ink">
        Your diary is stored on this device and on your company’s server, and goes nowhere else. No colleague,
        manager or editor can open it in the app, but whoever runs the server’s database can read it.
      </Txt>
      <Txt variant="caption" tone="ink">
        You can export it or delete your account at any time. Backups keep a copy until the company removes
        them.
      </Txt>
    </Card>
  );
}
