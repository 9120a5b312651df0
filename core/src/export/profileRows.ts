import type { Profile } from '../records';
import type { Row } from './columns';

function namedValues(shared: Row, values: Record<string, Row['value']>): Row[] {
  return Object.entries(values).map(([name, value]) => ({ ...shared, name, value }));
}

export function profileRows(profile: Profile): Row[] {
  return [
    ...namedValues(
      { record: 'profile' },
      {
        email: profile.email,
        height_cm: profile.heightCm,
        birth_date: profile.birthDate,
        gender: profile.gender,
        occupational_group: profile.occupationGroup,
        activity_level: profile.activityLevel,
        own_target_kcal: profile.kcalTargetOverride,
        night_shift_on_one_day: profile.nightShiftAsOneDay,
        tip_reminder: profile.tipReminder,
        newsletter_notifications: profile.newsletterPush,
      },
    ),
    ...profile.history.flatMap(({ from, activityLevel, kcalTargetOverride }) =>
      namedValues(
        { record: 'target setting', diary_day: from },
        { activity_level: activityLevel, own_target_kcal: kcalTargetOverride },
      ),
    ),
  ];
}
