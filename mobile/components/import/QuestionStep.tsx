import type { Answers, ColumnsQuestion, ImportQuestion } from '@driver-health/core/import/outcome';
import { inKg, stonesWithPounds } from '@driver-health/core/import/weightUnits';
import type { ReactNode } from 'react';
import { Sheet } from '@/components/navigation/Sheet';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { EmptyNote } from '@/components/ui/Notice';
import { dateText, kgText } from '@/utils/format';

export interface QuestionStepProps<Q> {
  title: string;
  question: Q;
  onAnswer(answers: Answers): void;
  onBack(): void;
}

type Choice = Exclude<ImportQuestion, ColumnsQuestion>;

const UNIT_NAMES = { kg: 'Kilograms', lb: 'Pounds', st: 'Stones', g: 'Grams' };

function inWords(question: Choice): { heading: string; text: string; choices: [string, Answers][] } {
  if (question.about === 'unit') {
    return {
      heading: `What unit is ${question.example} in?`,
      text: 'No unit is given. Your answer counts for every weight.',
      choices: question.units.map((unit) => [
        `${UNIT_NAMES[unit]} · ${kgText(inKg(question.example, unit))}`,
        { unit },
      ]),
    };
  }
  if (question.about === 'stones') {
    const { example: amount, pounds } = question;
    const withPounds = kgText(inKg(stonesWithPounds({ amount, pounds }), 'st'));
    return {
      heading: 'What follows the point?',
      text: 'Stones are written in two ways. Your answer counts for every weight.',
      choices: [
        [`${Math.floor(amount)} st ${pounds} lb · ${withPounds}`, { afterStones: 'pounds' }],
        [`${amount} stones · ${kgText(inKg(amount, 'st'))}`, { afterStones: 'decimals' }],
      ],
    };
  }
  return {
    heading: `Which date is ${question.example}?`,
    text: 'Day and month could be either way round. Your answer counts for every date.',
    choices: (['dayFirst', 'monthFirst'] as const).map((dateOrder) => [
      dateText(question.readings[dateOrder], 'd MMMM yyyy'),
      { dateOrder },
    ]),
  };
}

export function QuestionStep({ question, onAnswer, ...sheet }: QuestionStepProps<Choice>): ReactNode {
  const { heading, text, choices } = inWords(question);
  const footer = choices.map(([label, answers]) => (
    <Button key={label} kind="tinted" label={label} onPress={() => onAnswer(answers)} />
  ));
  return (
    <Sheet {...sheet} footer={footer}>
      <Card>
        <EmptyNote icon="help-circle-outline" title={heading} text={text} />
      </Card>
    </Sheet>
  );
}
