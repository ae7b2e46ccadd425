import { Text } from 'react-native';
import { colors, maxFontScales, typography } from '@/theme';

/** Themed text. `variant` is a key of `typography` and `color` is a key of `colors`. */
export function AppText({ variant = 'body', color = 'textPrimary', align, style, ...textProps }) {
  return (
    <Text
      maxFontSizeMultiplier={maxFontScales[variant]}
      style={[
        typography[variant],
        { color: colors[color], textAlign: align, flexShrink: 1, maxWidth: '100%' },
        style,
      ]}
      {...textProps}
    />
  );
}
