import type { WeightProgress } from '@driver-health/core/rules/weightProgress';
import type { PlainDate } from '@driver-health/core/time/dates';
import { useRouter } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { targetText } from '@/components/profile/targetText';
import { Card } from '@/components/ui/Card';
import { Column } from '@/components/ui/Layout';
import { Banner } from '@/components/ui/Notice';
import { Row } from '@/components/ui/Row';
import { Txt } from '@/components/ui/Txt';
import { SPACE } from '@/constants/metrics';
import { dateText, kgText } from '@/utils/format';
import { goalNews } from './goalNews';
import { bmiText, rateText, toGoText } from './weightText';

/** The weekly rate, how it stands with the goal, and the way to set one. */
export function GoalCard({ progress, today }: { progress: WeightProgress; today: PlainDate }): ReactNode {
  const router = useRouter();
  const { latest, bmi, rate, goal, target } = progress;
  const news = goal && goalNews(goal, today);
  const basis = rate
    ? `Since ${dateText(rate.from, 'd MMM')}.`
    : 'A weekly rate needs four recent weighings over two weeks.';
  const toGo = goal && !goal.reachedOn ? ` · ${toGoText(goal.kgToGo)}` : '';
  return (
    <Card flush testID="Goal">
      <Column style={styles.top}>
        <Column gap="xs">
          <Txt variant="sheetTitle">{rate ? rateText(rate.kgPerWeek) : kgText(latest.kg)}</Txt>
          <Txt variant="caption">{`${basis} ${bmiText(bmi)}.`}</Txt>
        </Column>
        {news && <Banner {...news} />}
        {goal && !news && rate && <Txt>Your goal is too new to show in the rate. Give it two weeks.</Txt>}
      </Column>
      <Row
        divided
        chevron
        icon="flag-outline"
        title={goal ? `Goal ${kgText(goal.kg)}${toGo}` : 'Set a goal'}
        detail={targetText(target)}
        onPress={() => router.push({ pathname: '/my-profile', params: { part: 'goal' } })}
      />
    </Card>
  );
}

const styles = StyleSheet.create({ top: { padding: SPACE.md } });
