import { GOAL_PACES } from '@driver-health/core/limits';
import type { TargetWorking } from '@driver-health/core/rules/target';
import { kgChange } from '@driver-health/core/rules/weightTrend';
import type { ReactNode } from 'react';
import { Button, IconButton } from '@/components/ui/Button';
import { Field } from '@/components/ui/Field';
import { Segmented } from '@/components/ui/Segmented';
import { countText, dateText, kgText } from '@/utils/format';
import { TargetArithmetic } from './TargetPreview';
import type { ProfileDraft } from './useProfileDraft';

const PACE_OPTIONS = GOAL_PACES.map((value) => ({ value, label: `${value} kg` }));
const ASK_A_DOCTOR = 'With diabetes, heart trouble or high blood pressure, ask a doctor first.';

function goalHint(target: TargetWorking | null): string {
  if (!target?.goal) return 'To lose or gain weight. Leave it empty to stay as you are.';
  const { goal, body, floored, own } = target;
  if (goal.reachedOn === goal.since) return 'You were at this weight when you set it.';
  if (goal.reachedOn)
    return `Reached on ${dateText(goal.reachedOn)}. Another weight or pace starts a new goal.`;
  const kg = kgChange(body.kg, goal.kg) * goal.direction;
  if (kg <= 0) return 'Nearly there: it counts as reached once your trend follows.';
  const way = `${kgText(kg)} to ${goal.direction < 0 ? 'lose' : 'gain'}`;
  return floored || own
    ? `${way}.`
    : `${way}, in an estimated ${countText(Math.ceil(kg / goal.kgPerWeek), 'week')}.`;
}

/** The goal, the arithmetic of the target, and a target of the driver's own. */
export function TargetFields({ form, readings, target }: ProfileDraft): ReactNode {
  const { draft } = form;
  const hasGoal = draft.goal.trim() !== '';
  return (
    <>
      <Field
        numeric
        label="Goal weight (optional)"
        unit="kg"
        hint={goalHint(target)}
        {...form.field('goal', readings.weightGoal)}
        trailing={
          hasGoal && (
            <IconButton
              icon="close"
              tone="quiet"
              label="Remove goal"
              onPress={() => form.set({ goal: '' })}
            />
          )
        }
      />
      {hasGoal && (
        <Segmented<number>
          captioned
          label="Pace per week"
          options={PACE_OPTIONS}
          value={draft.pace}
          onChange={(pace) => form.set({ pace })}
          hint={target && target.goalKcal < 0 ? ASK_A_DOCTOR : undefined}
        />
      )}
      {target && <TargetArithmetic target={target} />}
      <Field
        numeric
        label="Your own target (optional)"
        unit="kcal"
        hint="It counts from today. Past days keep their target."
        {...form.field('override', readings.kcalTargetOverride)}
      />
      {draft.override !== '' && (
        <Button kind="tinted" label="Use calculated" onPress={() => form.set({ override: '' })} />
      )}
    </>
  );
}
