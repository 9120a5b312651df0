import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Icon } from '@/components/ui/Icon';
import { Touch } from '@/components/ui/Touch';
import { Txt } from '@/components/ui/Txt';
import { COLUMN_WIDTH, SPACE, TAB_BAR_HEIGHT } from '@/constants/metrics';
import { usePalette } from '@/context/AppearanceContext';
import { useHasUnreadIssue } from '@/context/ContentContext';
import { Capsule } from './Capsule';

const TABS = {
  '(today)/index': { label: 'Today', icon: 'today-outline', currentIcon: 'today' },
  progress: { label: 'Progress', icon: 'stats-chart-outline', currentIcon: 'stats-chart' },
  editor: { label: 'Editor', icon: 'create-outline', currentIcon: 'create' },
  coach: { label: 'Coach', icon: 'body-outline', currentIcon: 'body' },
  company: { label: 'Company', icon: 'business-outline', currentIcon: 'business' },
  settings: { label: 'Settings', icon: 'settings-outline', currentIcon: 'settings' },
} as const;

interface FloatingTabsProps {
  state: { index: number; routes: readonly { key: string; name: string }[] };
  navigation: { navigate(name: string): void };
}

export function FloatingTabs({ state, navigation }: FloatingTabsProps): ReactNode {
  const insets = useSafeAreaInsets();
  const palette = usePalette();
  const hasUnreadIssue = useHasUnreadIssue();
  return (
    <View style={[styles.perch, { bottom: insets.bottom + SPACE.sm }]}>
      <Capsule role="tablist" style={styles.bar}>
        {state.routes.map((route, index) => {
          const { label, icon, currentIcon } = TABS[route.name as keyof typeof TABS];
          const current = index === state.index;
          const tone = current ? 'accent' : 'quiet';
          const unread = route.name === 'company' && hasUnreadIssue;
          return (
            <Touch
              key={route.key}
              role="tab"
              aria-label={unread ? `${label}, unread` : label}
              aria-selected={current}
              onPress={() => navigation.navigate(route.name)}
              style={styles.tab}
            >
              <Icon name={current ? currentIcon : icon} size={24} tone={tone} />
              {unread && (
                <View testID="company-dot" style={[styles.dot, { backgroundColor: palette.unread }]} />
              )}
              <Txt variant="tab" tone={tone}>
                {label}
              </Txt>
            </Touch>
          );
        })}
      </Capsule>
    </View>
  );
}

const styles = StyleSheet.create({
  perch: {
    position: 'absolute',
    width: '100%',
    maxWidth: COLUMN_WIDTH,
    alignSelf: 'center',
    paddingHorizontal: SPACE.md,
    pointerEvents: 'box-none',
  },
  bar: { height: TAB_BAR_HEIGHT, paddingHorizontal: SPACE.sm },
  dot: { position: 'absolute', top: 6, left: '62%', width: 10, height: 10, borderRadius: 5 },
  tab: { flex: 1, alignItems: 'center', gap: 1 },
});
