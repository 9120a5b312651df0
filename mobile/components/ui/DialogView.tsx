import { useEffect, type ReactNode } from 'react';
import { Keyboard } from 'react-native';
import { SPACE } from '@/constants/metrics';
import { useOpenQuestion } from '@/context/DialogContext';
import { BottomPanel } from './BottomPanel';
import { Button } from './Button';
import { Column } from './Layout';
import { Txt } from './Txt';

export function DialogView(): ReactNode {
  const question = useOpenQuestion();
  useEffect(() => {
    if (question) Keyboard.dismiss();
  }, [question]);
  if (!question) return null;

  const { title, message, choices, cancelLabel = 'Cancel', answer } = question;
  return (
    <BottomPanel label={title} onDismiss={() => answer(null)}>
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
