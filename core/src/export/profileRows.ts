import type { Profile, PacedGoal } from '../records';
import type { Row } from './columns';

function namedValues(shared: Row, values: Record<string, Row['value']>): Row[] {
  return Object.entries(values).map(([name, value]) => ({ ...shared, name, value }));
}

function goalValues(goal: PacedGoal | null | undefined): Record<string, number> {
  return goal ? { goal_kg: goal.kg, goal_kg_per_week: goal.kgPerWeek } : {};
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
        ...goalValues(profile.weightGoal),
        night_shift_on_one_day: profile.nightShiftAsOneDay,
        tip_reminder: profile.tipReminder,
        newsletter_notifications: profile.newsletterPush,
      },
    ),
    ...profile.history.flatMap(({ from, activityLevel, kcalTargetOverride, weightGoal }) =>
      namedValues(
        { record: 'target setting', diary_day: from },
        { activity_level: activityLevel, own_target_kcal: kcalTargetOverride, ...goalValues(weightGoal) },
      ),
    ),
  ];
}
