import DateTimePicker from '@react-native-community/datetimepicker';
import { clockOf, dateOf, instantAt, localInstant } from '@driver-health/core/time/instants';
import { useState, type ReactNode } from 'react';
import { Keyboard, Platform } from 'react-native';
import { usePalette } from '@/context/AppearanceContext';
import { BottomPanel } from './BottomPanel';
import { Button } from './Button';
import type { PickerButtonProps } from './pickerProps';
import { Touch } from './Touch';

/** A date without a clock change, to carry a time of day. The phone's engine knows only this year's offsets. */
const steadyDate = (): string => `${new Date().getFullYear()}-01-12`;

/** Opens the system's date or time picker. */
export function PickerButton({
  mode,
  label,
  value,
  max,
  onChange,
  children,
  style,
}: PickerButtonProps): ReactNode {
  const { scheme } = usePalette();
  const [shown, setShown] = useState<Date | null>(null);
  const close = (): void => setShown(null);
  const choose = (moment: Date): void => {
    close();
    onChange((mode === 'date' ? dateOf : clockOf)(localInstant(moment)));
  };
  const open = (): void => {
    Keyboard.dismiss();
    setShown(new Date(mode === 'date' ? instantAt(value, '12:00') : instantAt(steadyDate(), value)));
  };
  const maximumDate = max === undefined ? undefined : new Date(instantAt(max, '23:59'));

  return (
    <>
      <Touch aria-label={label} onPress={open} style={style}>
        {children}
      </Touch>
      {shown && Platform.OS === 'android' && (
        <DateTimePicker
          mode={mode}
          value={shown}
          maximumDate={maximumDate}
          is24Hour
          onValueChange={(_, moment) => choose(moment)}
          onDismiss={close}
        />
      )}
      {shown && Platform.OS === 'ios' && (
        <BottomPanel label={label} onDismiss={close}>
          <DateTimePicker
            mode={mode}
            value={shown}
            maximumDate={maximumDate}
            display="spinner"
            locale="en-GB"
            themeVariant={scheme}
            style={{ alignSelf: 'center' }}
            onValueChange={(_, moment) => setShown(moment)}
          />
          <Button label="Done" onPress={() => choose(shown)} />
        </BottomPanel>
      )}
    </>
  );
}
