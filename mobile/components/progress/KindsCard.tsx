import { roundHalfUp } from '@driver-health/core/numbers';
import { RHYTHM } from '@driver-health/core/rules/rhythmDays';
import type { KindComparison, KindContrast, KindRow } from '@driver-health/core/rules/rhythmKinds';
import { DAY_KIND_NAMES, type DayKind } from '@driver-health/core/shifts/dayKinds';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Card } from '@/components/ui/Card';
import { Inline } from '@/components/ui/Layout';
import { Banner } from '@/components/ui/Notice';
import { Txt } from '@/components/ui/Txt';
import { themedSheet } from '@/context/AppearanceContext';
import { kcalText, oneDecimal } from '@/utils/format';

const PLURALS: Record<DayKind, string> = {
  early: 'earlies',
  day: 'day duties',
  late: 'lates',
  night: 'nights',
  off: 'days off',
};
const HEADINGS = ['Sleep', 'kcal', 'Active', 'Days'];
const UNKNOWN = '–';
/** Five columns fit a phone up to this size of text. */
const MAX_SCALE = 1.25;

const hoursText = (hours: number): string => `${oneDecimal(hours)}\u00A0h`;

function sleepOccasion(kind: DayKind): string {
  return `${kind === 'off' ? 'on' : kind === 'night' ? 'after' : 'before'} ${PLURALS[kind]}`;
}

function contrastText({ kind, measure, own, otherwise }: KindContrast): string {
  switch (measure) {
    case 'sleep':
      return `You sleep ${hoursText(own)} ${sleepOccasion(kind)} and ${hoursText(otherwise)} otherwise.`;
    case 'kcal':
      return `You eat ${kcalText(own)} on ${PLURALS[kind]} and ${kcalText(otherwise)} otherwise.`;
    case 'active':
      return `You are active for ${own} min on ${PLURALS[kind]} and ${otherwise} min otherwise.`;
  }
}

function TableRow({ row: { kind, sleep, kcal, active, days } }: { row: KindRow }): ReactNode {
  const styles = useStyles();
  const cells = [
    sleep && hoursText(sleep.hours),
    kcal === null ? null : String(roundHalfUp(kcal)),
    `${roundHalfUp(active ?? 0)} min`,
    String(days),
  ];
  const spoken = cells.map((cell, index) => `${HEADINGS[index]} ${cell ?? 'unknown'}`).join(', ');
  return (
    <Inline
      gap="xs"
      accessible
      role="group"
      aria-label={`${DAY_KIND_NAMES[kind]}: ${spoken}`}
      style={styles.row}
    >
      <Txt variant="label" maxScale={MAX_SCALE} style={styles.name}>
        {DAY_KIND_NAMES[kind]}
      </Txt>
      {cells.map((cell, index) => (
        <Txt
          key={HEADINGS[index]}
          variant="caption"
          tone={index === 0 && sleep?.low ? 'caution' : 'ink'}
          maxScale={MAX_SCALE}
          style={styles.cell}
        >
          {cell ?? UNKNOWN}
        </Txt>
      ))}
    </Inline>
  );
}

export function KindsCard({ kinds: { rows, contrast, shortOfSleep } }: { kinds: KindComparison }): ReactNode {
  const styles = useStyles();
  return (
    <Card eyebrow="By kind of day" testID="By kind of day">
      {contrast && <Txt variant="heading">{contrastText(contrast)}</Txt>}
      {shortOfSleep.length > 0 && (
        <Banner
          tone="caution"
          text={`Low sleep: under ${RHYTHM.lowSleepHours} hours ${shortOfSleep.map(sleepOccasion).join(' and ')}.`}
        />
      )}
      <View>
        <Inline gap="xs" aria-hidden style={styles.headings}>
          <View style={styles.name} />
          {HEADINGS.map((heading) => (
            <Txt key={heading} variant="caption" maxScale={MAX_SCALE} style={styles.cell}>
              {heading}
            </Txt>
          ))}
        </Inline>
        {rows.map((row) => (
          <TableRow key={row.kind} row={row} />
        ))}
      </View>
      <Txt variant="caption">
        Daily means. Sleep is before the duty, or after a night; kcal are of complete days.
      </Txt>
    </Card>
  );
}

const useStyles = themedSheet((palette) => ({
  headings: { paddingVertical: 4 },
  row: { paddingVertical: 8, borderTopWidth: 1, borderTopColor: palette.outline },
  name: { flex: 0.8 },
  cell: { flex: 1, textAlign: 'right', fontVariant: ['tabular-nums'] },
}));
