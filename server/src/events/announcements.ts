import type { Role } from '@driver-health/core/choices';
import type { ContentTags } from '@driver-health/core/content/copies';
import type { Broadcast } from '../db/engine';

/** What the event streams of every server process need to hear. */
export type Announcement =
  | { kind: 'newsletter'; id: string; title: string }
  | { kind: 'content'; tags: Record<Role, ContentTags> }
  /** Without `tokenHash`, all the user's sign-ins have ended. */
  | { kind: 'signedOut'; uid: string; tokenHash?: string };

export function announce(broadcast: Broadcast, announcement: Announcement): Promise<void> {
  return broadcast.send(JSON.stringify(announcement));
}
