import { StyleSheet } from 'react-native';
import { AppText } from '@/components/common/AppText';
import { useAccessibilityFocus } from '@/hooks/useAccessibilityFocus';
import { fontFamilies } from '@/theme';
import { useBodyVariant } from './useBodyVariant';

/** Body text sized for the age group. It takes screen-reader focus for each new `focusKey`. */
export function ActivityText({ isBold = false, focusKey, ...textProps }) {
  const variant = useBodyVariant();
  const ref = useAccessibilityFocus(focusKey);
  return <AppText ref={ref} variant={variant} style={isBold && styles.bold} {...textProps} />;
}

const styles = StyleSheet.create({ bold: { fontFamily: fontFamilies.bodyBold } });
