import { StyleSheet, View } from 'react-native';
import { spacing } from '@/theme';

/** A row whose items move to the next line when they do not fit. */
export function WrapRow({ justify = 'flex-start', style, ...viewProps }) {
  return <View style={[styles.row, { justifyContent: justify }, style]} {...viewProps} />;
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: spacing.small },
});
