import type { Role } from '@driver-health/core/choices';
import type { Profile } from '@driver-health/core/records';
import { BLANK_PROFILE, isProfileComplete, withProfileChange } from '@driver-health/core/rules/profile';
import { targetOn } from '@driver-health/core/rules/target';
import type { PlainDate } from '@driver-health/core/time/dates';
import { WHOLE } from '../../storage/pages';
import type { NewItem } from '../../storage/writes';
import { recordsIn } from './recordViews';
import type { DiaryState } from '../state';

/** The server's profile as last seen. A field that is newer than the page has its default. */
export function storedProfile({ pageSets }: Pick<DiaryState, 'pageSets'>): Profile | undefined {
  const stored = pageSets.profile?.[WHOLE]?.rows[0];
  return stored && { ...BLANK_PROFILE, ...stored };
}

export function withProfileWrites(items: readonly NewItem[], profile: Profile): Profile {
  return items.reduce(
    (before, { write, refusal }) =>
      write.kind === 'profile' && !refusal
        ? {
            ...withProfileChange(before, write.change, write.change.changedOn),
            edits: { ...before.edits, ...write.edits },
          }
        : before,
    profile,
  );
}

/** A lost profile page is no reason to ask a driver for the whole profile again. */
export function standingOf(state: DiaryState): { role: Role; needsOnboarding: boolean } {
  const stored = storedProfile(state);
  const { role } = stored ?? state.account;
  const isIncomplete = stored !== undefined && !isProfileComplete(withProfileWrites(state.outbox, stored));
  return { role, needsOnboarding: role === 'driver' && isIncomplete };
}

/** Blank while a damaged profile page waits to be fetched again. */
export function profileOf(state: DiaryState, today: PlainDate): Profile {
  const { uid, email, role } = state.account;
  const profile = withProfileWrites(
    state.outbox,
    storedProfile(state) ?? {
      ...BLANK_PROFILE,
      uid,
      email,
      role,
      dailyKcalTarget: null,
      createdAt: `${today}T00:00:00Z`,
    },
  );
  return { ...profile, email, dailyKcalTarget: targetOn(profile, recordsIn(state, 'weights'), today) };
}
