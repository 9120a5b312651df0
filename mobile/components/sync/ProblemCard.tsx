import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Card } from '@/components/ui/Card';
import { Column } from '@/components/ui/Layout';
import { Banner } from '@/components/ui/Notice';
import { Row } from '@/components/ui/Row';
import { SPACE } from '@/constants/metrics';
import type { WriteSummary } from './describeWrite';

interface ProblemCardProps {
  summary: WriteSummary;
  reason: string;
  /** What the driver can do about it. */
  children: ReactNode;
}

export function ProblemCard({ summary, reason, children }: ProblemCardProps): ReactNode {
  return (
    <Card flush style={styles.card}>
      <Row {...summary} />
      <Column style={styles.body}>
        <Banner tone="caution" text={reason} />
        {children}
      </Column>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingTop: SPACE.xs },
  body: { paddingHorizontal: SPACE.md, paddingBottom: SPACE.md },
});
