import type { EverydayLevel, Gender } from '@driver-health/core/choices';
import { roundHalfUp } from '@driver-health/core/numbers';
import {
  bmiCategory,
  bodyMassIndex,
  GENDER_KCAL,
  restingKcal,
  type Body,
} from '@driver-health/core/rules/body';
import { calculatedTarget, LEVEL_FACTORS } from '@driver-health/core/rules/target';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Card } from '@/components/ui/Card';
import { Txt } from '@/components/ui/Txt';
import { kcalText, oneDecimal } from '@/utils/format';

/** The profile as far as it can be read while it is being typed. */
interface Preview extends Partial<Omit<Body, 'gender'>> {
  gender: Gender | null;
  level: EverydayLevel | null;
  override: number | null | undefined;
}

function bodyOf({ kg, heightCm, age, gender }: Preview): Body | null {
  return kg && heightCm && age && gender ? { kg, heightCm, age, gender } : null;
}

/** BMI and target, which stay in view beside Save. */
export function ProfileFigures(preview: Preview): ReactNode {
  const { kg, heightCm, level, override } = preview;
  const body = bodyOf(preview);
  const bmi = kg && heightCm ? bodyMassIndex(kg, heightCm) : null;
  const target = override ?? (body && level && calculatedTarget(body, level));
  return (
    <View aria-live="polite" style={{ flex: 1.5 }}>
      <Txt variant="strong" tone={bmi ? 'ink' : 'quiet'} maxScale={1.3}>
        {bmi ? `BMI ${oneDecimal(bmi)}, ${bmiCategory(bmi)}` : 'BMI –'}
      </Txt>
      <Txt variant="strong" tone={target ? 'accent' : 'quiet'} maxScale={1.3}>
        {`Target ${target ? kcalText(target) : '–'}`}
      </Txt>
    </View>
  );
}

export function TargetArithmetic(preview: Preview): ReactNode {
  const body = bodyOf(preview);
  const { level } = preview;
  if (!body || !level) return null;

  const resting = roundHalfUp(restingKcal(body), 2);
  const constant = GENDER_KCAL[body.gender];
  const signed = `${constant < 0 ? '−' : '+'} ${Math.abs(constant)}`;
  const daily = roundHalfUp(resting * LEVEL_FACTORS[level], 2);
  return (
    <Card eyebrow="How the target is worked out">
      <Txt variant="caption">At rest (Mifflin-St Jeor)</Txt>
      <Txt>{`10 × ${body.kg} kg + 6.25 × ${body.heightCm} cm − 5 × ${body.age} years ${signed} = ${resting} kcal`}</Txt>
      <Txt variant="caption">With everyday movement, to the nearest 10</Txt>
      <Txt>{`${resting} × ${LEVEL_FACTORS[level]} = ${daily}, so ${kcalText(calculatedTarget(body, level))}`}</Txt>
    </Card>
  );
}
