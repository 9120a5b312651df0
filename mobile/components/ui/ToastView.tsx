import { useSegments } from 'expo-router';
import { useEffect, useState, type ReactNode } from 'react';
import { AccessibilityInfo, Animated, Platform, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { COLUMN_WIDTH, CORNER, SHADOW, SPACE, TARGET } from '@/constants/metrics';
import { themedSheet } from '@/context/AppearanceContext';
import { useShownToast, useToaster, type ShownToast } from '@/context/ToasterContext';
import { Button } from './Button';
import { Icon } from './Icon';
import { Fill } from './Layout';
import { Touch } from './Touch';
import { Txt } from './Txt';

const LOOKS = {
  done: { name: 'checkmark-circle', tone: 'accent' },
  info: { name: 'information-circle', tone: 'quiet' },
  error: { name: 'alert-circle', tone: 'error' },
} as const;

export function ToastView(): ReactNode {
  const styles = useStyles();
  const toast = useShownToast();
  const { top } = useSafeAreaInsets();
  const overSheet = useSegments()[0] !== '(tabs)';
  return (
    // On a sheet, the toast leaves the back button free.
    <View
      role="status"
      style={[styles.perch, { top: top + SPACE.xs }, overSheet && { left: TARGET + SPACE.sm }]}
    >
      {toast && <ToastCard key={toast.serial} toast={toast} />}
    </View>
  );
}

function ToastCard({ toast: { text, note, action, tone = 'done' } }: { toast: ShownToast }): ReactNode {
  const styles = useStyles();
  const { dismiss } = useToaster();
  const [drop] = useState(() => new Animated.Value(-SPACE.md));
  const spoken = note ? `${text}. ${note}` : text;
  const lingers = action !== undefined || tone === 'error';

  useEffect(() => {
    Animated.timing(drop, { toValue: 0, duration: 160, useNativeDriver: Platform.OS !== 'web' }).start();
  }, [drop]);
  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(spoken);
    const timer = setTimeout(dismiss, lingers ? 7000 : 3000);
    return () => clearTimeout(timer);
  }, [dismiss, lingers, spoken]);

  return (
    <Animated.View style={[styles.card, { transform: [{ translateY: drop }] }]}>
      <Touch aria-label={`Close message: ${spoken}`} onPress={dismiss} style={styles.message}>
        <Icon size={22} {...LOOKS[tone]} />
        <Fill>
          <Txt variant="label">{text}</Txt>
          {note !== undefined && <Txt variant="caption">{note}</Txt>}
        </Fill>
      </Touch>
      {action && (
        <Button
          kind="link"
          label={action.label}
          onPress={() => {
            dismiss();
            return action.onPress();
          }}
        />
      )}
    </Animated.View>
  );
}

const useStyles = themedSheet((palette) => ({
  perch: {
    position: 'absolute',
    left: SPACE.md,
    right: SPACE.md,
    alignItems: 'center',
    pointerEvents: 'box-none',
  },
  card: {
    width: '100%',
    maxWidth: COLUMN_WIDTH,
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: CORNER.card,
    borderWidth: 1,
    borderColor: palette.outline,
    backgroundColor: palette.surface,
    boxShadow: SHADOW.floating,
  },
  message: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.sm,
    paddingHorizontal: 12,
    paddingVertical: SPACE.xs,
  },
}));
