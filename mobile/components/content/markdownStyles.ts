import { CORNER, SPACE } from '@/constants/metrics';
import { FACE, TEXT_LOOKS } from '@/constants/type';
import { themedSheet } from '@/context/AppearanceContext';
import { fontStyle } from '@/utils/fontStyle';

const gapAbove = { flexDirection: 'row', marginTop: SPACE.sm } as const;
const majorHeading = { ...fontStyle(TEXT_LOOKS.heading), ...gapAbove };
const minorHeading = { ...fontStyle(TEXT_LOOKS.strong), ...gapAbove };

/** Each entry replaces the library's own, whose colours suit only a white page. */
export const useMarkdownStyles = themedSheet((palette) => {
  const code = { backgroundColor: palette.capsule, borderRadius: CORNER.chip, padding: SPACE.sm };
  const marker = {
    color: palette.accent,
    minWidth: SPACE.lg,
    paddingRight: SPACE.xs,
    ...fontStyle(TEXT_LOOKS.strong),
  };
  return {
    body: { ...fontStyle(TEXT_LOOKS.body), color: palette.ink, gap: 12 },
    paragraph: { flexDirection: 'row', flexWrap: 'wrap', width: '100%' },
    textgroup: { maxWidth: '100%', flexShrink: 1 },
    heading1: majorHeading,
    heading2: majorHeading,
    heading3: minorHeading,
    heading4: minorHeading,
    heading5: minorHeading,
    heading6: minorHeading,
    strong: { fontFamily: fontStyle(TEXT_LOOKS.strong).fontFamily },
    em: { fontFamily: fontStyle({ ...TEXT_LOOKS.body, face: FACE.italic }).fontFamily },
    link: { color: palette.accent, textDecorationLine: 'underline' },
    bullet_list: { gap: SPACE.sm },
    ordered_list: { gap: SPACE.sm },
    bullet_list_icon: marker,
    ordered_list_icon: marker,
    blockquote: { borderLeftWidth: 3, borderColor: palette.accent, paddingLeft: 12, gap: SPACE.sm },
    hr: { height: 1, backgroundColor: palette.outline },
    code_inline: { backgroundColor: palette.capsule },
    code_block: code,
    fence: code,
    tr: { flexDirection: 'row', borderBottomWidth: 1, borderColor: palette.outline },
    th: fontStyle(TEXT_LOOKS.strong),
  };
});
