import type { EnergyVerdict } from '@driver-health/core/rules/dayTotals';
import { weightDissent, type WeightDissent } from '@driver-health/core/rules/energyAgainstWeight';
import type { EnergyAssessment } from '@driver-health/core/rules/energyPeriod';
import { isSteady } from '@driver-health/core/rules/weightRate';
import type { PlainDate } from '@driver-health/core/time/dates';
import type { ReactNode } from 'react';
import { Figures } from '@/components/ui/Figures';
import { rateText } from '@/components/weight/weightText';
import type { Tone } from '@/constants/palette';
import { useProfile, useWeighings } from '@/context/DiaryContext';
import { kcalText } from '@/utils/format';
import { FindingCard, type Finding } from './FindingCard';

const VERDICTS: Record<EnergyVerdict, { figure: string; tone: Tone; advice: string }> = {
  balanced: { figure: 'Balanced', tone: 'accent', advice: 'On average, you kept to your target.' },
  surplus: {
    figure: 'Surplus',
    tone: 'caution',
    advice: 'Less of one of the foods below is an easy place to start.',
  },
  deficit: {
    figure: 'Deficit',
    tone: 'ink',
    advice: 'If every meal and drink is logged, eat more: do not skip meals on long duties.',
  },
};

function dissentText({ kgPerWeek, intendedKgPerWeek, weeks, heavier }: WeightDissent): string {
  const cause = heavier
    ? 'Some food may be missing from the diary, or the target is too high for you.'
    : 'You may be logging more than you eat, or the target is too low for you.';
  const intended = isSteady(intendedKgPerWeek) ? '' : `, not ${rateText(intendedKgPerWeek).toLowerCase()}`;
  return `Your weight disagrees: ${rateText(kgPerWeek).toLowerCase()} over ${weeks} weeks${intended}. ${cause}`;
}

function findingOf(assessment: EnergyAssessment, dissent: WeightDissent | null): Finding {
  const { verdict, intake, expenditure, target, days, soFar } = assessment;
  const { figure } = VERDICTS[verdict];
  const excess = intake - expenditure - target;
  const place =
    excess === 0 ? 'Right on' : `${kcalText(Math.abs(excess))} a day ${excess > 0 ? 'over' : 'under'}`;
  const basis = `${place} your target, from ${days} days.`;
  if (soFar) return { title: 'So far', figure, basis: `${basis} That includes today, which is not over.` };
  return {
    title: 'Assessment',
    basis,
    ...(dissent ? { figure, warning: dissentText(dissent) } : VERDICTS[verdict]),
  };
}

export function EnergyAssessmentCard({
  assessment,
  date,
}: {
  assessment: EnergyAssessment;
  date: PlainDate;
}): ReactNode {
  const { verdict, intake, expenditure, target } = assessment;
  const dissent = weightDissent(verdict, useProfile(), useWeighings(), date);
  const means = Object.entries({ Intake: intake, Expenditure: expenditure, Target: target });
  return (
    <FindingCard finding={findingOf(assessment, dissent)}>
      <Figures figures={means.map(([label, kcal]) => ({ label, value: String(kcal) }))} />
    </FindingCard>
  );
}
