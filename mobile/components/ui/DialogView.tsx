import { useEffect, useState, type ReactNode } from 'react';
import { Keyboard, Platform } from 'react-native';
import { SPACE } from '@/constants/metrics';
import { useOpenQuestion, type OpenQuestion } from '@/context/DialogContext';
import { BottomPanel } from './BottomPanel';
import { Button } from './Button';
import { Column } from './Layout';
import { Txt } from './Txt';

export function DialogView(): ReactNode {
  const question = useOpenQuestion();
  return question && <QuestionPanel key={question.serial} question={question} />;
}

function QuestionPanel({ question }: { question: OpenQuestion }): ReactNode {
  const { title, message, choices, cancelLabel = 'Cancel' } = question;
  const [given, setGiven] = useState<{ key: string | null }>();
  useEffect(() => void Keyboard.dismiss(), []);
  // iOS shows no share sheet or picker while a modal is closing, so there the answer waits until it has.
  const answer = (key: string | null): void =>
    Platform.OS === 'ios' ? setGiven({ key }) : question.answer(key);
  return (
    <BottomPanel
      label={title}
      onDismiss={() => answer(null)}
      onClosed={given && (() => question.answer(given.key))}
    >
      <Column style={{ marginBottom: SPACE.sm }}>
        <Txt variant="sheetTitle" role="heading">
          {title}
        </Txt>
        {message !== undefined && <Txt tone="quiet">{message}</Txt>}
      </Column>
      {choices.map(({ key, label, destructive }, index) => (
        <Button
          key={key}
          label={label}
          kind={destructive ? 'danger' : index === 0 ? 'main' : 'tinted'}
          onPress={() => answer(key)}
        />
      ))}
      <Button label={cancelLabel} kind="partner" onPress={() => answer(null)} />
    </BottomPanel>
  );
}
