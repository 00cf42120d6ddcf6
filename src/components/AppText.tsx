import { Text, type TextProps } from 'react-native';
import {
  type ColorName,
  colors,
  fontFamilies,
  MAX_FONT_SCALE,
  NATURAL_LINE_HEIGHT_EM,
  typography,
} from '../config/theme';

export type AppTextProps = TextProps & {
  variant?: keyof typeof typography;
  color?: ColorName;
  weight?: keyof typeof fontFamilies;
  isCentered?: boolean;
};

export function AppText({
  variant = 'body',
  color = 'textPrimary',
  weight,
  isCentered,
  style,
  ...textProps
}: AppTextProps) {
  // Inter's tabular set also widens the hyphen, which distorts hyphenated words and names.
  const isHyphenated = typeof textProps.children === 'string' && textProps.children.includes('-');
  return (
    <Text
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      style={[
        typography[variant],
        { color: colors[color], fontVariant: isHyphenated ? [] : ['tabular-nums'] },
        weight && { fontFamily: fontFamilies[weight] },
        isCentered && { textAlign: 'center' },
        style,
      ]}
      {...textProps}
    />
  );
}

/** Text in a drawing whose geometry assumes the nominal font size. */
export function DrawingText(props: AppTextProps) {
  return <AppText variant="micro" allowFontScaling={false} numberOfLines={1} {...props} />;
}

/** Single-line text in a fixed-width slot; it shrinks instead of wrapping or truncating. */
export function FittedText({ style, ...props }: AppTextProps) {
  // A fixed line height cannot shrink with the font, so padding supplies the same spacing.
  const { fontSize, lineHeight } = typography[props.variant ?? 'body'];
  const metrics = {
    lineHeight: undefined,
    includeFontPadding: false,
    paddingVertical: (lineHeight - fontSize * NATURAL_LINE_HEIGHT_EM) / 2,
  };
  return <AppText numberOfLines={1} adjustsFontSizeToFit style={[metrics, style]} {...props} />;
}
