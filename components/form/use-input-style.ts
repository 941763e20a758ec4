import type { TextInputProps, TextStyle } from 'react-native';

import { MAX_FONT_SCALE, TEXT_STYLES } from '@/constants/typography';
import { useTheme } from '@/context/theme-context';

/** Returns the font and colour props that every text input shares, with `layout` added. */
export function useInputStyle(layout: TextStyle): TextInputProps {
  const { colors } = useTheme();
  // No lineHeight: on iOS it pushes the text of a single-line input off centre.
  const { fontFamily, fontSize } = TEXT_STYLES.body;
  return {
    style: [
      { fontFamily, fontSize, color: colors.text, outlineWidth: 0, outlineStyle: 'solid' },
      layout,
    ],
    placeholderTextColor: colors.textSecondary,
    cursorColor: colors.text,
    maxFontSizeMultiplier: MAX_FONT_SCALE,
  };
}
