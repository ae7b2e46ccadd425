import { StyleSheet, View } from 'react-native';
import { colors, spacing } from '@/theme';
import { AppText } from './AppText';
import { Heading } from './Heading';

/** A centred illustration (about 104 points), title and text, with any actions as children. */
export function EmptyState({ illustration, title, text, children }) {
  return (
    <View style={styles.container}>
      <View style={styles.illustration}>{illustration}</View>
      <Heading align="center">{title}</Heading>
      {text && (
        <AppText color="textSecondary" align="center">
          {text}
        </AppText>
      )}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    justifyContent: 'center',
    gap: spacing.gap,
    paddingVertical: spacing.large,
  },
  illustration: {
    width: 156,
    height: 156,
    alignSelf: 'center',
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 78,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
});
