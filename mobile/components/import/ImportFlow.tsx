import type { Answers, Findings, Outcome } from '@driver-health/core/import/outcome';
import type { ImportSource } from '@driver-health/core/import/text';
import type { PlainDate } from '@driver-health/core/time/dates';
import { dateOf } from '@driver-health/core/time/instants';
import { useState, type ReactNode } from 'react';
import { Keyboard } from 'react-native';
import { Sheet } from '@/components/navigation/Sheet';
import { Button } from '@/components/ui/Button';
import { Field } from '@/components/ui/Field';
import { Inline } from '@/components/ui/Layout';
import { Banner } from '@/components/ui/Notice';
import { Txt } from '@/components/ui/Txt';
import { chooseFile } from '@/services/chooseFile';
import { thisMinute } from '@/utils/useNow';
import { ColumnsStep } from './ColumnsStep';
import type { PreviewStep } from './Preview';
import { QuestionStep } from './QuestionStep';

interface ImportFlowProps<T> {
  title: string;
  /** Which files will do. */
  intro: string;
  exampleLines: string;
  read(source: ImportSource, today: PlainDate, answers: Answers): Outcome<T>;
  preview(found: T, step: PreviewStep): ReactNode;
}

type Attempt<T> = Outcome<T> & { source?: ImportSource; answers?: Answers };

/** From a file or pasted lines, through the questions that they leave open, to a preview. */
export function ImportFlow<T extends Findings>({
  title,
  intro,
  exampleLines,
  read,
  preview,
}: ImportFlowProps<T>): ReactNode {
  const [pasted, setPasted] = useState('');
  const [{ source = '', answers, found, question, error }, setAttempt] = useState<Attempt<T>>({});

  function attempt(next: ImportSource, given: Answers = {}): void {
    Keyboard.dismiss();
    setAttempt({ source: next, answers: given, ...read(next, dateOf(thisMinute()), given) });
  }
  const answer = (more: Answers): void => attempt(source, { ...answers, ...more });
  const step = { title, onBack: () => setAttempt({}) };

  if (found) {
    const onChooseColumns = found.hasColumns ? () => answer({ columns: 'ask', unit: undefined }) : undefined;
    return preview(found, { ...step, onChooseColumns });
  }
  if (question?.about === 'columns') return <ColumnsStep {...step} question={question} onAnswer={answer} />;
  if (question) return <QuestionStep {...step} question={question} onAnswer={answer} />;

  const pick = (): Promise<void> =>
    chooseFile()
      .then((bytes) => (bytes ? attempt(bytes) : undefined))
      .catch(({ message }: Error) => setAttempt({ error: message }));
  const hasLines = pasted.trim() !== '';
  const footer = (
    <>
      {error !== undefined && <Banner tone="error" text={error} />}
      <Inline align="stretch">
        <Button flex={1} kind={hasLines ? 'partner' : 'main'} label="Choose a file" onPress={pick} />
        {hasLines && <Button flex={1} label="Read lines" onPress={() => attempt(pasted)} />}
      </Inline>
    </>
  );
  return (
    <Sheet title={title} unsaved={hasLines} footer={footer}>
      <Txt>{intro}</Txt>
      <Field
        multiline
        label="Or paste lines"
        placeholder={exampleLines}
        hint="Everything is read on this device, and you check it before anything is saved."
        autoCorrect={false}
        autoCapitalize="none"
        value={pasted}
        onChangeText={setPasted}
      />
    </Sheet>
  );
}
