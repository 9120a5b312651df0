import { dateOf } from '@driver-health/core/time/instants';
import { useRouter } from 'expo-router';
import type { ReactNode } from 'react';
import { FlatList, View } from 'react-native';
import { Sheet } from '@/components/navigation/Sheet';
import { Button } from '@/components/ui/Button';
import { Column } from '@/components/ui/Layout';
import { Txt } from '@/components/ui/Txt';
import { SPACE } from '@/constants/metrics';
import { themedSheet } from '@/context/AppearanceContext';
import { useWeighings } from '@/context/DiaryContext';
import { countText } from '@/utils/format';
import { useNow } from '@/utils/useNow';
import { WeighingRow } from './WeighingRow';
import { WeightTrendCard } from './WeightTrendCard';

/** The chart over every weighing, newest first. Only the rows near the screen are drawn. */
export function WeightHistory(): ReactNode {
  const styles = useStyles();
  const router = useRouter();
  const today = dateOf(useNow());
  const newestFirst = [...useWeighings()].reverse();
  const header = (
    <Column gap="lg" style={styles.header}>
      <WeightTrendCard today={today} />
      {newestFirst.length > 0 && (
        <Txt variant="eyebrow" role="heading" aria-level={2}>
          {countText(newestFirst.length, 'entry', 'entries')}
        </Txt>
      )}
    </Column>
  );
  return (
    <Sheet
      title="Weight"
      scrolls={false}
      footer={<Button icon="add" label="Add weight" onPress={() => router.push('/add-weight')} />}
    >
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
