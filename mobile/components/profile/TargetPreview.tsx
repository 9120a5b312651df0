import { roundHalfUp } from '@driver-health/core/numbers';
import { bodyMassIndex, GENDER_KCAL, restingKcal } from '@driver-health/core/rules/body';
import { KCAL_IN_A_KG, LEVEL_FACTORS, type TargetWorking } from '@driver-health/core/rules/target';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Card } from '@/components/ui/Card';
import { Banner } from '@/components/ui/Notice';
import { Txt } from '@/components/ui/Txt';
import { bmiText } from '@/components/weight/weightText';
import { kcalText } from '@/utils/format';
import { targetText } from './targetText';
import type { ProfileDraft } from './useProfileDraft';

/** BMI and target, which stay in view beside Save. */
export function ProfileFigures({
  readings: { kg, heightCm, kcalTargetOverride },
  target,
}: ProfileDraft): ReactNode {
  const bmi = kg.value && heightCm.value ? bodyMassIndex(kg.value, heightCm.value) : null;
  const kcal = kcalTargetOverride.value ?? target?.calculated;
  return (
    <View aria-live="polite" style={{ flex: 1.5 }}>
      <Txt variant="strong" tone={bmi ? 'ink' : 'quiet'} maxScale={1.3}>
        {bmi ? bmiText(bmi) : 'BMI –'}
      </Txt>
      <Txt variant="strong" tone={kcal ? 'accent' : 'quiet'} maxScale={1.3}>
        {`Target ${kcal ? kcalText(kcal) : '–'}`}
      </Txt>
    </View>
  );
}

const term = (value: number): string => `${value < 0 ? '−' : '+'} ${Math.abs(value)}`;

function Sum({ name, text }: { name: string; text: string }): ReactNode {
  return (
    <View>
      <Txt variant="caption">{name}</Txt>
      <Txt>{text}</Txt>
    </View>
  );
}

export function TargetArithmetic({ target }: { target: TargetWorking }): ReactNode {
  const { body, level, goal, goalKcal, floored, calculated, own } = target;
  const resting = roundHalfUp(restingKcal(body), 2);
  const daily = roundHalfUp(resting * LEVEL_FACTORS[level], 2);
  const rounded = floored ? '' : `, so ${kcalText(calculated)}`;
  const missesPace = goalKcal !== 0 && (floored || own !== null);
  return (
    <Card eyebrow="How the target is worked out">
      <Sum
        name="At rest (Mifflin-St Jeor)"
        text={`10 × ${body.kg} kg + 6.25 × ${body.heightCm} cm − 5 × ${body.age} years ${term(GENDER_KCAL[body.gender])} = ${resting} kcal`}
      />
      <Sum
        name="With everyday movement"
        text={`${resting} × ${LEVEL_FACTORS[level]} = ${daily}${goalKcal ? '' : rounded}`}
      />
      {goal && goalKcal !== 0 && (
        <Sum
          name={`To ${goalKcal < 0 ? 'lose' : 'gain'} ${goal.kgPerWeek} kg a week, at ${KCAL_IN_A_KG} kcal per kg`}
          text={`${daily} ${term(goalKcal)} = ${roundHalfUp(daily + goalKcal, 2)}${rounded}`}
        />
      )}
      <Banner tone={missesPace ? 'caution' : 'accent'} text={targetText(target)} />
    </Card>
  );
}
