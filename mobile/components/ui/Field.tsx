import { useState, type ReactNode, type Ref } from 'react';
import { TextInput, View, type TextInputProps } from 'react-native';
import { CORNER, SPACE, TARGET } from '@/constants/metrics';
import { TEXT_LOOKS } from '@/constants/type';
import { themedSheet, usePalette } from '@/context/AppearanceContext';
import { fontStyle } from '@/utils/fontStyle';
import { Labelled } from './Labelled';
import { Txt } from './Txt';

export interface FieldProps extends Omit<TextInputProps, 'style'> {
  label: string;
  /** Keeps the label for screen readers only. */
  bare?: boolean;
  value: string;
  onChangeText(text: string): void;
  /** Centres the figure, selects it on focus and brings up the number pad. */
  numeric?: boolean;
  unit?: string;
  hint?: string;
  error?: string;
  /** Controls inside the well, such as steppers or a picker. */
  leading?: ReactNode;
  trailing?: ReactNode;
  flex?: number;
  ref?: Ref<TextInput>;
}

const NUMERIC: TextInputProps = { inputMode: 'decimal', selectTextOnFocus: true, autoComplete: 'off' };
const MAX_SCALE = 1.5;

export function Field(props: FieldProps): ReactNode {
  const { label, bare, numeric, unit, hint, error, leading, trailing, flex, onFocus, onBlur, ...input } =
    props;
  const styles = useStyles();
  const palette = usePalette();
  const [focused, setFocused] = useState(false);
  return (
    <Labelled label={bare ? undefined : label} hint={hint} error={error} flex={flex}>
      <View style={[styles.well, focused && styles.focused, error !== undefined && styles.invalid]}>
        {leading}
        <TextInput
          aria-label={label}
          aria-invalid={error !== undefined}
          placeholderTextColor={palette.quiet}
          keyboardAppearance={palette.scheme}
          maxFontSizeMultiplier={MAX_SCALE}
          style={[styles.input, numeric && styles.figure, input.multiline && styles.multiline]}
          onFocus={(event) => {
            setFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setFocused(false);
            onBlur?.(event);
          }}
          {...(numeric && NUMERIC)}
          {...input}
        />
        {unit !== undefined && (
          <Txt tone="quiet" maxScale={1.2} style={!trailing && styles.unit}>
            {unit}
          </Txt>
        )}
        {trailing}
      </View>
    </Labelled>
  );
}

const useStyles = themedSheet((palette) => ({
  well: {
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: CORNER.control,
    borderWidth: 1,
    borderColor: palette.fieldOutline,
    backgroundColor: palette.page,
  },
  focused: { borderColor: palette.accent, boxShadow: `0px 0px 0px 1px ${palette.accent}` },
  invalid: { borderColor: palette.error },
  input: {
    ...fontStyle({ ...TEXT_LOOKS.body, maxScale: MAX_SCALE }),
    flex: 1,
    minWidth: TARGET,
    minHeight: TARGET,
    paddingHorizontal: 12,
    paddingVertical: SPACE.sm,
    color: palette.ink,
    // The well draws the focus ring.
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
  figure: {
    ...fontStyle({ ...TEXT_LOOKS.heading, maxScale: MAX_SCALE }),
    textAlign: 'center',
    paddingHorizontal: SPACE.xs,
  },
  multiline: { minHeight: 220, textAlignVertical: 'top' },
  unit: { paddingRight: 12 },
}));
