import { useSegments } from 'expo-router';
import { useEffect, type ReactNode } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { COLUMN_WIDTH, CORNER, SHADOW, SPACE, TAB_BAR_HEIGHT, TARGET } from '@/constants/metrics';
import { themedSheet } from '@/context/AppearanceContext';
import { useOpenQuestion } from '@/context/DialogContext';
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
  // A question would cover the toast, so its Undo waits for the answer.
  const isAsking = useOpenQuestion() !== undefined;
  const { top, bottom } = useSafeAreaInsets();
  // A sheet's actions are at its foot, so there the toast covers the title alone.
  const place =
    useSegments()[0] === '(tabs)'
      ? { bottom: bottom + TAB_BAR_HEIGHT + SPACE.md }
      : { top: top + SPACE.xs, left: TARGET + SPACE.sm };
  return (
    <View role="status" style={[styles.perch, place]}>
      {toast && <ToastCard key={toast.serial} toast={toast} waits={isAsking} />}
    </View>
  );
}

function ToastCard({ toast, waits }: { toast: ShownToast; waits: boolean }): ReactNode {
  const { text, note, action, tone = 'done' } = toast;
  const styles = useStyles();
  const { dismiss } = useToaster();
  const spoken = note ? `${text}. ${note}` : text;
  const lingers = action !== undefined || tone === 'error';

  useEffect(() => void AccessibilityInfo.announceForAccessibility(spoken), [spoken]);
  useEffect(() => {
    if (waits) return undefined;
    const timer = setTimeout(dismiss, lingers ? 7000 : 3000);
    return () => clearTimeout(timer);
  }, [dismiss, lingers, spoken, waits]);

  return (
    <View style={styles.card}>
      <Touch aria-label={`Close message: ${spoken}`} onPress={dismiss} style={styles.message}>
        <Icon size={22} {...LOOKS[tone]} />
        <Fill>
          <Txt variant="label" maxScale={1.5}>
            {text}
          </Txt>
          {note !== undefined && (
            <Txt variant="caption" maxScale={1.5}>
              {note}
            </Txt>
          )}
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
    </View>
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
    borderColor: palette.fieldOutline,
    backgroundColor: palette.cardTop,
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
