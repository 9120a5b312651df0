import { totalKcal } from '@driver-health/core/rules/dayTotals';
import { useState, type ReactNode } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { BottomPanel } from '@/components/ui/BottomPanel';
import { Button, IconButton } from '@/components/ui/Button';
import { Icon } from '@/components/ui/Icon';
import { Inline } from '@/components/ui/Layout';
import { Row } from '@/components/ui/Row';
import { Touch } from '@/components/ui/Touch';
import { Txt } from '@/components/ui/Txt';
import { SPACE } from '@/constants/metrics';
import { countText, kcalText } from '@/utils/format';
import type { Lot } from './useLot';
import { helpingText, namesText, totalText } from './words';

/** The running total between Undo and Done, which lie far apart. It opens into what has been added. */
export function LotBar({ lot, onSaveAsMeal }: { lot: Lot; onSaveAsMeal(): void }): ReactNode {
  const { logs, takeBack } = lot;
  const [open, setOpen] = useState(false);
  const show = (): void => {
    Keyboard.dismiss();
    setOpen(true);
  };
  return (
    <Inline>
      <Button kind="partner" label="Undo" spoken="Undo all" onPress={() => takeBack(logs)} />
      <Touch aria-label={`Added ${totalText(logs)}. Show them`} onPress={show} style={styles.total}>
        <View aria-live="polite" style={styles.figures}>
          <Txt variant="strong" centered maxScale={1.3}>
            {kcalText(totalKcal(logs))}
          </Txt>
          <Txt
            variant="caption"
            centered
            maxScale={1.3}
          >{`${logs.length === 1 ? namesText(logs) : countText(logs.length, 'food')} added`}</Txt>
        </View>
        <Icon name="chevron-up" size={16} />
      </Touch>
      <Button label="Done" onPress={lot.close} style={styles.done} />
      {open && (
        <BottomPanel label="Added" onDismiss={() => setOpen(false)}>
          <Txt variant="sheetTitle" role="heading">{`Added ${totalText(logs)}`}</Txt>
          <View style={styles.rows}>
            {logs.map((log, index) => (
              <Row
                key={log.id}
                divided={index > 0}
                title={log.foodName}
                detail={helpingText(log)}
                trailing={
                  <IconButton
                    icon="trash-outline"
                    tone="quiet"
                    label={`Remove ${log.foodName}`}
                    onPress={() => takeBack([log])}
                  />
                }
              />
            ))}
          </View>
          <Button kind="tinted" label="Save as meal" onPress={onSaveAsMeal} />
          <Button kind="partner" label="Close" onPress={() => setOpen(false)} />
        </BottomPanel>
      )}
    </Inline>
  );
}

const styles = StyleSheet.create({
  total: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: SPACE.xs },
  figures: { flexShrink: 1 },
  done: { minWidth: 104 },
  rows: { marginHorizontal: -SPACE.md },
});
