import { dateOf } from '@driver-health/core/time/instants';
import type { ReactNode } from 'react';
import { FlatList, View } from 'react-native';
import { Sheet } from '@/components/navigation/Sheet';
import { Column } from '@/components/ui/Layout';
import { Txt } from '@/components/ui/Txt';
import { SPACE } from '@/constants/metrics';
import { themedSheet } from '@/context/AppearanceContext';
import { useWeighings } from '@/context/DiaryContext';
import { countText } from '@/utils/format';
import { useNow } from '@/utils/useNow';
import { WeighingRow } from './WeighingRow';
import { WeightButtons } from './WeightButtons';
import { WeightOverview } from './WeightOverview';

/** The chart over every weighing, newest first. Only the rows near the screen are drawn. */
export function WeightHistory(): ReactNode {
  const styles = useStyles();
  const today = dateOf(useNow());
  const newestFirst = [...useWeighings()].reverse();
  const header = (
    <Column gap="lg" style={styles.header}>
      <Column>
        <WeightOverview today={today} />
      </Column>
      {newestFirst.length > 0 && (
        <Txt variant="eyebrow" role="heading" aria-level={2}>
          {countText(newestFirst.length, 'entry', 'entries')}
        </Txt>
      )}
    </Column>
  );
  return (
    <Sheet title="Weight" scrolls={false} footer={<WeightButtons />}>
      <FlatList
        data={newestFirst}
        keyExtractor={(weighing) => weighing.id}
        windowSize={7}
        ListHeaderComponent={header}
        renderItem={({ item, index }) => (
          <View style={styles.row}>
            <WeighingRow weighing={item} before={newestFirst[index + 1]} today={today} />
          </View>
        )}
      />
    </Sheet>
  );
}

const useStyles = themedSheet((palette) => ({
  header: { padding: SPACE.md, paddingBottom: SPACE.sm },
  row: { backgroundColor: palette.surface },
}));
