import { plusDays, type PlainDate } from '@driver-health/core/time/dates';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { IconButton } from '@/components/ui/Button';
import { Icon } from '@/components/ui/Icon';
import { PickerButton } from '@/components/ui/PickerButton';
import { dayText } from '@/utils/format';

interface DayStepsProps {
  day: PlainDate;
  today: PlainDate;
  onChange(day: PlainDate): void;
}

export function DaySteps({ day, today, onChange }: DayStepsProps): ReactNode {
  return (
    <View style={styles.steps}>
      <IconButton icon="chevron-back" label="Previous day" onPress={() => onChange(plusDays(day, -1))} />
      <PickerButton
        mode="date"
        label={`Date: ${dayText(day, today)}`}
        value={day}
        max={today}
        onChange={onChange}
        style={styles.picker}
      >
        <Icon name="calendar-outline" size={22} tone="accent" />
      </PickerButton>
      <IconButton
        icon="chevron-forward"
        label="Next day"
        disabled={day >= today}
        onPress={() => onChange(plusDays(day, 1))}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  steps: { flexDirection: 'row', marginLeft: -8, marginRight: -12 },
  picker: { alignItems: 'center' },
});
