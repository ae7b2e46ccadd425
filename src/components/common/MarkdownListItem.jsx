import { StyleSheet, View } from 'react-native';
import { useFontScale } from '@/hooks/useFontScale';
import { colors, radii, spacing, tones, typography } from '@/theme';
import { AppText } from './AppText';
import { MediaRow } from './MediaRow';

const BULLET_SIZE = 7;

/** An item of a numbered list, or of a bulleted list when `number` is null. */
export function MarkdownListItem({ number, children }) {
  const lineHeight = typography.body.lineHeight * useFontScale();

  if (number === null) {
    return (
      <View style={styles.bulletRow}>
        <View style={[styles.bullet, { marginTop: (lineHeight - BULLET_SIZE) / 2 }]} />
        <View style={styles.bulletContent}>{children}</View>
      </View>
    );
  }

  const marker = (
    <View style={[styles.number, { minWidth: lineHeight, minHeight: lineHeight }]}>
      <AppText variant="label" color="primary">
        {number}
      </AppText>
    </View>
  );
  return (
    <MediaRow align="flex-start" leading={marker}>
      {children}
    </MediaRow>
  );
}

const styles = StyleSheet.create({
  bulletRow: { flexDirection: 'row', gap: spacing.medium, paddingLeft: spacing.tiny },
  bullet: {
    width: BULLET_SIZE,
    height: BULLET_SIZE,
    borderRadius: radii.pill,
    backgroundColor: colors.primary,
  },
  bulletContent: { flex: 1, gap: spacing.small },
  number: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    borderWidth: 1,
    borderColor: tones.primary.border,
    backgroundColor: tones.primary.fill,
  },
});
