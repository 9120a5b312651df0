import { spanMinutes, type Span } from '@driver-health/core/shifts/blocks';
import { useRouter } from 'expo-router';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useEntryActions } from '@/components/entries/useEntryActions';
import { Button } from '@/components/ui/Button';
import { Inline } from '@/components/ui/Layout';
import { Txt } from '@/components/ui/Txt';
import { SPACE } from '@/constants/metrics';
import { themedSheet } from '@/context/AppearanceContext';
import { newId } from '@/storage/newId';
import { creating } from '@/sync/steps';
import { durationText, spanText } from '@/utils/format';
import { CARD_TEXT_SCALE } from './blockLooks';

/** The likely sleep. It is logged only when the driver says so. */
export function SleepOffer({ sleep }: { sleep: Span }): ReactNode {
  const styles = useStyles();
  const router = useRouter();
  const { commit } = useEntryActions();
  const times = spanText(sleep);
  const confirm = (): Promise<boolean> =>
    commit(creating('time-blocks', [{ ...sleep, id: newId(), kind: 'sleep' }]), {
      text: `Sleep of ${durationText(spanMinutes(sleep))} saved`,
      stay: true,
    });
  return (
    <Inline wrap gap="xs" style={styles.row}>
      <View style={styles.question}>
        <Txt variant="caption" maxScale={CARD_TEXT_SCALE}>
          Did you sleep
        </Txt>
        <Txt variant="strong" maxScale={CARD_TEXT_SCALE} tone="sleep">{`${times}?`}</Txt>
      </View>
      <Inline gap="xs">
        <Button
          kind="link"
          label="Adjust"
          spoken={`Adjust sleep ${times}`}
          onPress={() => router.navigate({ pathname: '/add-block', params: { kind: 'sleep' } })}
        />
        <Button kind="tinted" label="Confirm" spoken={`Confirm sleep ${times}`} onPress={confirm} />
      </Inline>
    </Inline>
  );
}

const useStyles = themedSheet((palette) => ({
  row: {
    paddingVertical: 6,
    paddingRight: SPACE.sm,
    paddingLeft: SPACE.md,
    borderTopWidth: 1,
    borderTopColor: palette.outline,
  },
  question: { flexGrow: 1 },
}));
