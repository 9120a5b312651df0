import { useEffect, useRef, useState, type CSSProperties, type ReactNode } from 'react';
import { flushSync } from 'react-dom';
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

/** A page's first date field loads the browser's calendar data, which would hold up the start or a form. */
const FIRST_FIELD_AFTER_MS = 1500;
const calendarData = { isLoaded: false };
const noteLoaded = (): void => void (calendarData.isLoaded = true);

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
  const field = useRef<HTMLInputElement>(null);
  const [hasField, setHasField] = useState(calendarData.isLoaded);
  useEffect(() => {
    if (hasField) return noteLoaded();
    const timer = setTimeout(setHasField, FIRST_FIELD_AFTER_MS, true);
    return () => clearTimeout(timer);
  }, [hasField]);
  function open(): void {
    flushSync(() => setHasField(true));
    field.current!.showPicker();
  }

  return (
    <View style={[{ minHeight: TARGET, minWidth: TARGET, justifyContent: 'center' }, style]}>
      {children}
      {hasField ? (
        <input
          ref={field}
          type={mode}
          aria-label={label}
          value={value}
          min={mode === 'date' ? '1900-01-01' : undefined}
          max={mode === 'date' ? (max ?? '2199-12-31') : undefined}
          required
          style={{ ...UNSEEN, colorScheme: scheme }}
          onClick={open}
          onChange={({ currentTarget }) => {
            if (currentTarget.validity.valid) onChange(currentTarget.value);
          }}
        />
      ) : (
        <div style={UNSEEN} onClick={open} />
      )}
    </View>
  );
}
