import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { CategoryCards } from '@/components/content/CategoryCards';
import { ContentGap } from '@/components/content/ContentGap';
import { usePublished } from '@/components/content/usePublished';
import { Txt } from '@/components/ui/Txt';
import { SPACE } from '@/constants/metrics';

export function WelfareOffers(): ReactNode {
  const { status, items } = usePublished('welfare');
  return (
    <>
      <Txt variant="heading" role="heading" aria-level={2} style={styles.heading}>
        Welfare offers
      </Txt>
      {items.length === 0 && (
        <ContentGap
          status={status}
          icon="heart-outline"
          title="No offers listed yet"
          text="Until the health team adds them, ask at your depot what help there is."
        />
      )}
      <CategoryCards items={items} rest="More offers" />
    </>
  );
}

const styles = StyleSheet.create({ heading: { marginTop: SPACE.md } });
