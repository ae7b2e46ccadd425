import { StyleSheet, View } from 'react-native';
import { Icon } from '@/components/common/Icon';
import { useIsLargeText } from '@/hooks/useIsLargeText';
import { colors, radii, spacing, tones } from '@/theme';

const AVATAR_SIZE = 38;

/** The sender's row of a sample: an avatar, which is omitted at large text, and `children`. */
export function SampleHeader({ icon, tone, children }) {
  const hasAvatar = !useIsLargeText();
  return (
    <View style={styles.header}>
      {hasAvatar && (
        <View style={[styles.avatar, { backgroundColor: tones[tone].border }]}>
          <Icon name={icon} size={19} />
        </View>
      )}
      <View style={styles.sender}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.small,
    paddingHorizontal: spacing.gap,
    paddingVertical: spacing.tiny,
    borderBottomWidth: 1,
    borderBottomColor: colors.border,
  },
  avatar: {
    width: AVATAR_SIZE,
    height: AVATAR_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
  },
  sender: { flex: 1 },
});
