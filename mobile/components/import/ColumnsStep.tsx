import type { ChosenColumns, ColumnRole, ColumnsQuestion } from '@driver-health/core/import/outcome';
import { useState, type ReactNode } from 'react';
import { Sheet } from '@/components/navigation/Sheet';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Row } from '@/components/ui/Row';
import { Txt } from '@/components/ui/Txt';
import type { QuestionStepProps } from './QuestionStep';

const ROLE_NAMES: Record<ColumnRole, string> = {
  date: 'date',
  start: 'start',
  end: 'end',
  breakStart: 'break’s start',
  breakEnd: 'break’s end',
  name: 'duty’s name',
  weight: 'weight',
};

/** Asks for one column after the other, with a tap for each. */
export function ColumnsStep({
  title,
  question,
  onAnswer,
  onBack,
}: QuestionStepProps<ColumnsQuestion>): ReactNode {
  const [history, setHistory] = useState<ChosenColumns[]>([]);
  const chosen = history.at(-1) ?? {};
  const roles = [...question.needed, ...question.optional];
  const openRole = (columns: ChosenColumns): ColumnRole | undefined =>
    roles.find((role) => !(role in columns) && (role !== 'breakEnd' || columns.breakStart !== undefined));
  const role = openRole(chosen)!;

  function choose(column: number | undefined): void {
    const columns = { ...chosen, [role]: column };
    if (openRole(columns)) setHistory([...history, columns]);
    else onAnswer({ columns });
  }

  const none = <Button kind="partner" label="There is none" onPress={() => choose(undefined)} />;
  return (
    <Sheet
      title={title}
      scrollKey={role}
      footer={question.optional.includes(role) ? none : undefined}
      onBack={history.length > 0 ? () => setHistory(history.slice(0, -1)) : onBack}
    >
      <Txt variant="heading" role="heading" aria-level={2} aria-live="polite">
        Which column holds the {ROLE_NAMES[role]}?
      </Txt>
      <Card flush>
        {question.columns.map(({ index, heading, example }, position) => {
          const taken = roles.find((other) => chosen[other] === index);
          return (
            <Row
              key={index}
              divided={position > 0}
              title={heading}
              detail={example}
              value={taken && ROLE_NAMES[taken]}
              valueTone="accent"
              onPress={() => choose(index)}
            />
          );
        })}
      </Card>
    </Sheet>
  );
}
