import { plusDays, type PlainDate } from '@driver-health/core/time/dates';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { SHADOW } from '@/constants/metrics';
import { dateText, nearDayName } from '@/utils/format';
import { IconButton } from './Button';
import { Card } from './Card';
import { Icon } from './Icon';
import { PickerButton } from './PickerButton';
import { Txt } from './Txt';

interface DateStripProps {
  value: PlainDate;
  today: PlainDate;
  onChange(date: PlainDate): void;
  /** The last date that can be chosen. Without it, the future is open. */
  max?: PlainDate;
  /** For a strip that pages by weeks: what one step is, and what to show in place of the date. */
  paging?: { days: number; noun: string; text: string };
}

/** The date of a screen or a form: step through, or tap to pick. */
export function DateStrip({ value, today, onChange, max, paging }: DateStripProps): ReactNode {
  const { days, noun } = paging ?? { days: 1, noun: 'day' };
  const nearName = nearDayName(value, today);
  const text =
    paging?.text ?? (nearName ? `${nearName}, ${dateText(value)}` : dateText(value, 'EEE d MMM yyyy'));
  return (
    <Card flush style={styles.strip}>
      <IconButton
        icon="chevron-back"
        label={`Previous ${noun}`}
        onPress={() => onChange(plusDays(value, -days))}
      />
      <PickerButton
        mode="date"
        label={`Date: ${text}`}
        value={value}
        max={max}
        onChange={onChange}
        style={styles.date}
      >
        <Txt variant="strong" centered maxScale={1.4} style={styles.text}>
          {text}
        </Txt>
        <Icon name="calendar-outline" size={16} />
      </PickerButton>
      <IconButton
        icon="chevron-forward"
        label={`Next ${noun}`}
        disabled={max !== undefined && value >= max}
        onPress={() => onChange(plusDays(value, days))}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  strip: { flexDirection: 'row', alignItems: 'center', boxShadow: SHADOW.soft },
  date: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: 6 },
  text: { flexShrink: 1 },
});
