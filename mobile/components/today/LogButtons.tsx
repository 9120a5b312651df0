import type { PlainDate } from '@driver-health/core/time/dates';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Icon } from '@/components/ui/Icon';
import { Touch } from '@/components/ui/Touch';
import { Txt } from '@/components/ui/Txt';
import { CORNER } from '@/constants/metrics';
import { themedSheet } from '@/context/AppearanceContext';
import { dayParams } from './dayParams';

const SHORTCUTS = [
  { label: 'Food', icon: 'restaurant-outline', tone: 'accent', pathname: '/add-food', params: {} },
  { label: 'Activity', icon: 'walk-outline', tone: 'accent', pathname: '/add-activity', params: {} },
  { label: 'Weight', icon: 'scale-outline', tone: 'accent', pathname: '/add-weight', params: {} },
  { label: 'Shift', icon: 'bus-outline', tone: 'work', pathname: '/add-block', params: { kind: 'work' } },
  { label: 'Sleep', icon: 'moon-outline', tone: 'sleep', pathname: '/add-block', params: { kind: 'sleep' } },
] as const;

export function LogButtons({ day, today }: { day: PlainDate; today: PlainDate }): ReactNode {
  const styles = useStyles();
  return (
    <View role="group" aria-label="Quick add" style={styles.row}>
      {SHORTCUTS.map(({ label, icon, tone, pathname, params }) => (
        <Touch
          key={label}
          aria-label={`Add ${label.toLowerCase()}`}
          onPress={() => router.navigate({ pathname, params: { ...params, ...dayParams(day, today) } })}
          style={styles.shortcut}
        >
          <Icon name={icon} size={20} tone={tone} />
          <Txt variant="tab" maxScale={1}>{`+\u00A0${label}`}</Txt>
        </Touch>
      ))}
    </View>
  );
}

const useStyles = themedSheet((palette) => ({
  row: { flexDirection: 'row', gap: 6 },
  shortcut: {
    flex: 1,
    alignItems: 'center',
    gap: 1,
    borderRadius: CORNER.control,
    borderWidth: 1,
    borderColor: palette.outline,
    backgroundColor: palette.surface,
  },
}));
