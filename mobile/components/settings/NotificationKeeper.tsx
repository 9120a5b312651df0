import { tipOfTheDay } from '@driver-health/core/content/lists';
import { useEffect, type ReactNode } from 'react';
import { openReader } from '@/components/content/openReader';
import { useDiaryToday } from '@/components/entries/useDiaryToday';
import { useContentList, useNewsletterEvent } from '@/context/ContentContext';
import { useProfile } from '@/context/DiaryContext';
import { useToaster } from '@/context/ToasterContext';
import { announceIssue, forgetTap, scheduleTipReminder, useTappedNotice } from '@/services/notifications';
import { useNotificationAccess } from './useNotificationAccess';

/** Keeps this phone's notifications in step with the profile, which another phone may have changed. */
export function NotificationKeeper(): ReactNode {
  const { tipReminder, newsletterPush } = useProfile();
  const { showFailure } = useToaster();
  const access = useNotificationAccess();

  useEffect(() => {
    if (access !== null) scheduleTipReminder(access === 'granted' ? tipReminder : null).catch(showFailure);
  }, [access, tipReminder, showFailure]);

  useNewsletterEvent((issue) => {
    if (newsletterPush && access === 'granted') announceIssue(issue).catch(showFailure);
  });

  const tapped = useTappedNotice();
  return tapped && <TapFollower issueId={tapped.issueId} />;
}

/** Opens what a tapped notification was about: its issue, or else the day's tip. */
function TapFollower({ issueId }: { issueId: string | null }): null {
  const { today } = useDiaryToday();
  const tips = useContentList('tip');
  const id = issueId ?? tipOfTheDay(tips.items, today)?.id;
  const waiting = id === undefined && tips.status === 'loading';
  useEffect(() => {
    if (waiting) return;
    forgetTap();
    if (id !== undefined) openReader(id);
  }, [id, waiting]);
  return null;
}
