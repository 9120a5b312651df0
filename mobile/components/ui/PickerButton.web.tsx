import type { CSSProperties, ReactNode } from 'react';
import { View } from 'react-native';
import { TARGET } from '@/constants/metrics';
import { usePalette } from '@/context/AppearanceContext';
import type { PickerButtonProps } from './pickerProps';

const UNSEEN: CSSProperties = {
  position: 'absolute',
  inset: 0,
  width: '100%',
  height: '100%',
  boxSizing: 'border-box',
  opacity: 0,
  cursor: 'pointer',
};

/** The browser's own picker, laid unseen over the control's face. */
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
  return (
    <View style={[{ minHeight: TARGET, minWidth: TARGET, justifyContent: 'center' }, style]}>
      {children}
      <input
        type={mode}
        aria-label={label}
        value={value}
        min={mode === 'date' ? '1900-01-01' : undefined}
        max={mode === 'date' ? (max ?? '2199-12-31') : undefined}
        required
        style={{ ...UNSEEN, colorScheme: scheme }}
        onClick={(event) => event.currentTarget.showPicker()}
        onChange={({ currentTarget }) => {
          if (currentTarget.validity.valid) onChange(currentTarget.value);
        }}
      />
    </View>
  );
}
