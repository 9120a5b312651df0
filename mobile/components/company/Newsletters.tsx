import { isUnread } from '@driver-health/core/content/lists';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { ContentGap } from '@/components/content/ContentGap';
import { publishedText } from '@/components/content/contentText';
import { ItemCard } from '@/components/content/ItemCard';
import { openReader } from '@/components/content/openReader';
import { usePublished } from '@/components/content/usePublished';
import { Button } from '@/components/ui/Button';
import { CORNER } from '@/constants/metrics';
import { themedSheet } from '@/context/AppearanceContext';
import { useContentMarks } from '@/context/ContentContext';
import { countText } from '@/utils/format';

/** Few enough at first for the welfare offers to stay in reach below. */
const FIRST_SHOWN = 4;

export function Newsletters(): ReactNode {
  const styles = useStyles();
  const { status, items } = usePublished('newsletter');
  const marks = useContentMarks();
  const [allShown, setAllShown] = useState(false);
  if (items.length === 0) {
    return (
      <ContentGap
        status={status}
        icon="newspaper-outline"
        title="No newsletter yet"
        text="Issues appear here as soon as the health team publishes them."
      />
    );
  }

  const shown = items.slice(0, allShown ? undefined : FIRST_SHOWN);
  const older = items.length - shown.length;
  return (
    <ItemCard
      heading="Newsletter"
      items={shown}
      rowOf={(issue) => {
        const unread = isUnread(issue, marks);
        return {
          leading: (
            <View testID={unread ? 'unread-dot' : undefined} style={[styles.dot, unread && styles.unread]} />
          ),
          detail: publishedText(issue),
          spoken: `${issue.title}, ${publishedText(issue)}${unread ? ', unread' : ''}`,
          onPress: () => openReader(issue.id),
        };
      }}
    >
      {older > 0 && (
        <Button
          kind="link"
          label={`Show ${countText(older, 'older issue')}`}
          onPress={() => setAllShown(true)}
        />
      )}
    </ItemCard>
  );
}

const useStyles = themedSheet((palette) => ({
  dot: { width: 12, height: 12, borderRadius: CORNER.round },
  unread: { backgroundColor: palette.unread },
}));
