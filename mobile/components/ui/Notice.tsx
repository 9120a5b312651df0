import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { CORNER, SPACE } from '@/constants/metrics';
import { usePalette } from '@/context/AppearanceContext';
import { Icon, type IconName } from './Icon';
import { Column, Fill, Inline } from './Layout';
import { Txt } from './Txt';

const BANNERS = {
  accent: { wash: 'wash', icon: 'information-circle-outline' },
  caution: { wash: 'cautionWash', icon: 'warning-outline' },
  error: { wash: 'errorWash', icon: 'alert-circle-outline' },
} as const;

interface BannerProps {
  text: string;
  tone?: keyof typeof BANNERS;
  icon?: IconName;
}

export function Banner({ text, tone = 'accent', icon }: BannerProps): ReactNode {
  const backgroundColor = usePalette()[BANNERS[tone].wash];
  return (
    <Inline role={tone === 'error' ? 'alert' : undefined} style={[styles.banner, { backgroundColor }]}>
      <Icon name={icon ?? BANNERS[tone].icon} size={18} tone={tone} />
      <Fill>
        <Txt variant="caption" tone={tone}>
          {text}
        </Txt>
      </Fill>
    </Inline>
  );
}

interface EmptyNoteProps {
  icon: IconName;
  title: string;
  /** What to do next. */
  text?: string;
  children?: ReactNode;
}

export function EmptyNote({ icon, title, text, children }: EmptyNoteProps): ReactNode {
  return (
    <Column style={styles.empty}>
      <Icon name={icon} size={28} />
      <Txt variant="strong" centered>
        {title}
      </Txt>
      {text !== undefined && (
        <Txt variant="caption" centered>
          {text}
        </Txt>
      )}
      {children}
    </Column>
  );
}

export function Spinner(): ReactNode {
  return <ActivityIndicator aria-label="Loading" color={usePalette().accent} style={styles.spinner} />;
}

const styles = StyleSheet.create({
  banner: { paddingHorizontal: 12, paddingVertical: SPACE.sm, borderRadius: CORNER.chip },
  empty: { alignItems: 'center', padding: SPACE.md },
  spinner: { padding: SPACE.lg },
});
