import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet, View } from 'react-native';
import { useIsLargeText } from '@/hooks/useIsLargeText';
import { colors, radii, spacing, tones } from '@/theme';
import { AppPressable } from './AppPressable';

/** A bordered surface. `tone` tints it, `hasAccent` adds the top strip, `onPress` makes it a button. */
export function Card({ tone, hasAccent = false, style, children, ...containerProps }) {
  const Container = containerProps.onPress ? AppPressable : View;
  const isLargeText = useIsLargeText();
  const tint = tone && { backgroundColor: tones[tone].fill, borderColor: tones[tone].border };
  return (
    <Container
      style={[styles.card, isLargeText && styles.compactCard, tint, style]}
      {...containerProps}
    >
      {hasAccent && (
        <LinearGradient
          colors={[colors.primary, colors.primaryLight]}
          start={{ x: 0, y: 0 }}
          end={{ x: 1, y: 0 }}
          style={styles.accent}
        />
      )}
      {children}
    </Container>
  );
}

const styles = StyleSheet.create({
  card: {
    gap: spacing.medium,
    padding: spacing.card,
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
    overflow: 'hidden',
  },
  compactCard: { padding: spacing.medium },
  accent: { position: 'absolute', top: 0, left: 0, right: 0, height: 3 },
});
