import type { ReactNode } from 'react';
import { View } from 'react-native';
import { SPACE, TARGET } from '@/constants/metrics';
import type { Tone } from '@/constants/palette';
import { themedSheet } from '@/context/AppearanceContext';
import { Icon, type IconName } from './Icon';
import { Fill } from './Layout';
import { Touch, type PressHandler } from './Touch';
import { Txt } from './Txt';

interface RowProps {
  title: string;
  detail?: string;
  /** A figure at the right. */
  value?: string;
  valueTone?: Tone;
  titleTone?: Tone;
  icon?: IconName;
  iconTone?: Tone;
  /** Drawn before the text, in place of an icon. */
  leading?: ReactNode;
  /** A second control, beside the row's own target. */
  trailing?: ReactNode;
  chevron?: boolean;
  /** A hairline above, for every row of a list but the first. */
  divided?: boolean;
  spoken?: string;
  onPress?: PressHandler;
}

export function Row(props: RowProps): ReactNode {
  const { title, detail, value, icon, trailing, onPress } = props;
  const styles = useStyles();
  const content = (
    <>
      {props.leading}
      {icon && <Icon name={icon} size={22} tone={props.iconTone ?? 'accent'} />}
      <Fill style={styles.text}>
        <Txt tone={props.titleTone}>{title}</Txt>
        {detail !== undefined && <Txt variant="caption">{detail}</Txt>}
      </Fill>
      {value !== undefined && (
        <Txt tone={props.valueTone ?? 'quiet'} maxScale={1.4}>
          {value}
        </Txt>
      )}
      {props.chevron && <Icon name="chevron-forward" />}
    </>
  );
  const spoken = props.spoken ?? [title, detail, value].filter(Boolean).join(', ');
  return (
    <View style={[styles.row, props.divided && styles.divided]}>
      {onPress ? (
        <Touch aria-label={spoken} onPress={onPress} style={styles.content}>
          {content}
        </Touch>
      ) : (
        <View style={styles.content}>{content}</View>
      )}
      {trailing !== undefined && <View style={styles.trailing}>{trailing}</View>}
    </View>
  );
}

const useStyles = themedSheet((palette) => ({
  row: { flexDirection: 'row', alignItems: 'center' },
  divided: { borderTopWidth: 1, borderTopColor: palette.outline },
  content: {
    flex: 1,
    minHeight: TARGET + SPACE.sm,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingHorizontal: SPACE.md,
    paddingVertical: SPACE.sm,
  },
  text: { gap: 2 },
  trailing: { flexDirection: 'row', alignItems: 'center', paddingRight: SPACE.sm },
}));
