import type { PlainDate } from '@driver-health/core/time/dates';
import { useRouter } from 'expo-router';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Icon } from '@/components/ui/Icon';
import { Touch } from '@/components/ui/Touch';
import { Txt } from '@/components/ui/Txt';
import { CORNER, SHADOW, SPACE } from '@/constants/metrics';
import { themedSheet, usePalette } from '@/context/AppearanceContext';
import { dayParams } from './dayParams';

export const DOCK_HEIGHT = 60;

const SHORTCUTS = [
  { label: 'Food', icon: 'restaurant', pathname: '/add-food', params: {} },
  { label: 'Activity', icon: 'walk', pathname: '/add-activity', params: {} },
  { label: 'Weight', icon: 'scale', pathname: '/add-weight', params: {} },
  { label: 'Shift', icon: 'bus', pathname: '/add-block', params: { kind: 'work' } },
  { label: 'Sleep', icon: 'moon', pathname: '/add-block', params: { kind: 'sleep' } },
] as const;

export function QuickAddDock({ day, today }: { day: PlainDate; today: PlainDate }): ReactNode {
  const styles = useStyles();
  const router = useRouter();
  // A solid bar of accent would glare in a dark cab.
  const tone = usePalette().scheme === 'dark' ? 'accent' : 'onAccent';
  return (
    <View role="group" aria-label="Quick add" style={styles.dock}>
      {SHORTCUTS.map(({ label, icon, pathname, params }) => (
        <Touch
          key={label}
          aria-label={`Add ${label.toLowerCase()}`}
          onPress={() => router.navigate({ pathname, params: { ...params, ...dayParams(day, today) } })}
          style={styles.shortcut}
        >
          <Icon name={icon} size={22} tone={tone} />
          <Txt variant="tab" tone={tone}>
            {`+ ${label}`}
          </Txt>
        </Touch>
      ))}
    </View>
  );
}

const useStyles = themedSheet((palette) => ({
  dock: {
    height: DOCK_HEIGHT,
    flexDirection: 'row',
    paddingHorizontal: SPACE.sm,
    borderRadius: CORNER.card + SPACE.xs,
    borderWidth: 1.5,
    borderColor: palette.accent,
    backgroundColor: palette.scheme === 'dark' ? palette.wash : palette.accent,
    boxShadow: SHADOW.floating,
  },
  shortcut: { flex: 1, alignItems: 'center', gap: 2 },
}));
