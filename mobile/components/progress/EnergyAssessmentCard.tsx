import { roundHalfUp } from '@driver-health/core/numbers';
import type { EnergyVerdict } from '@driver-health/core/rules/dayTotals';
import type { EnergyAssessment } from '@driver-health/core/rules/energyPeriod';
import type { ReactNode } from 'react';
import { Figures } from '@/components/ui/Figures';
import { FindingCard } from './FindingCard';

const VERDICTS: Record<EnergyVerdict, { name: string; place: string; advice: string }> = {
  balanced: {
    name: 'Balanced',
    place: 'within 10 % of',
    advice: 'What you eat matches what you need: keep it up.',
  },
  surplus: {
    name: 'Surplus',
    place: 'more than 10 % above',
    advice: 'A smaller snack or a walk in your break is an easy place to start.',
  },
  deficit: {
    name: 'Deficit',
    place: 'more than 10 % below',
    advice: 'Check that every meal and drink is logged, and do not skip meals on long duties.',
  },
};

export function EnergyAssessmentCard({ assessment }: { assessment: EnergyAssessment }): ReactNode {
  const { verdict, intake, expenditure, target, days, soFar } = assessment;
  const { name, place, advice } = VERDICTS[verdict];
  const finding = {
    title: soFar ? 'So far' : 'Assessment',
    figure: name,
    basis:
      `Intake minus expenditure was ${place} your target, on average over ${days} days with food logged. ` +
      (soFar ? 'That includes today, which is not over.' : 'Today counts once it is over.'),
    advice: soFar ? undefined : advice,
  };
  const means = Object.entries({ Intake: intake, Expenditure: expenditure, Target: target });
  return (
    <FindingCard finding={finding}>
      <Figures washed figures={means.map(([label, kcal]) => ({ label, value: String(roundHalfUp(kcal)) }))} />
    </FindingCard>
  );
}
