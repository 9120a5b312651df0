import type { ReactNode } from 'react';
import { Button } from '@/components/ui/Button';
import { Inline } from '@/components/ui/Layout';
import type { PressHandler } from '@/components/ui/Touch';

interface SaveRowProps {
  label?: string;
  onSave: PressHandler;
  onDelete?: PressHandler;
  onAddAnother?: PressHandler;
}

/** The buttons at the foot of every diary form. */
export function SaveRow({ label = 'Save', onSave, onDelete, onAddAnother }: SaveRowProps): ReactNode {
  return (
    <Inline align="stretch">
      {onAddAnother && <Button flex={1.7} kind="partner" label="Add another" onPress={onAddAnother} />}
      {onDelete && <Button flex={1} kind="danger" label="Delete" onPress={onDelete} />}
      <Button flex={2} label={label} onPress={onSave} />
    </Inline>
  );
}
