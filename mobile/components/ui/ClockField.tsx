import { readClock } from '@driver-health/core/input/clock';
import type { ReactNode } from 'react';
import { Field, type FieldProps } from './Field';
import { Icon } from './Icon';
import { PickerButton } from './PickerButton';

type ClockFieldProps = Omit<FieldProps, 'numeric' | 'trailing'>;

/** A time of day, typed or picked. It holds text, which `readClock` reads. */
export function ClockField({ onBlur, ...field }: ClockFieldProps): ReactNode {
  const clock = readClock(field.value).value;
  return (
    <Field
      numeric
      placeholder="hh:mm"
      onBlur={(event) => {
        if (clock !== undefined && clock !== field.value) field.onChangeText(clock);
        onBlur?.(event);
      }}
      trailing={
        <PickerButton
          mode="time"
          label={`Pick ${field.label.toLowerCase()} on a clock`}
          value={clock ?? '12:00'}
          onChange={field.onChangeText}
          style={{ alignItems: 'center' }}
        >
          <Icon name="time-outline" size={22} tone="accent" />
        </PickerButton>
      }
      {...field}
    />
  );
}
