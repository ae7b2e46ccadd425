import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { AppText } from '@/components/common/AppText';
import { Card } from '@/components/common/Card';
import { Icon } from '@/components/common/Icon';
import { IconTile } from '@/components/common/IconTile';
import { MediaRow } from '@/components/common/MediaRow';
import { palette } from '@/components/illustrations/palette';
import { useAnimatedFraction } from '@/hooks/useAnimatedFraction';
import { spacing } from '@/theme';
import { ActivityText } from '../ActivityText';

/** A switch whose value is covered by a sliding mask while `isHidden`. */
export function ProfileField({ field: { label, value, icon }, isHidden, onToggle }) {
  const { t } = useTranslation('activities');
  const hiddenFraction = useAnimatedFraction(isHidden ? 1 : 0);
  const maskStyle = useAnimatedStyle(() => ({ width: `${hiddenFraction.get() * 100}%` }));

  return (
    <Card
      role="switch"
      aria-checked={isHidden}
      aria-label={t('profile.hideField', { label, value })}
      onPress={onToggle}
      style={styles.field}
    >
      <MediaRow
        leading={<IconTile icon={isHidden ? 'lock' : icon} tone={isHidden ? 'success' : 'info'} />}
        trailing={
          <Icon
            name={isHidden ? 'eye-off' : 'eye'}
            color={isHidden ? 'success' : 'textSecondary'}
          />
        }
      >
        <AppText variant="caption" color="textSecondary">
          {label}
        </AppText>
        <View style={styles.value}>
          <ActivityText isBold>{value}</ActivityText>
          <Animated.View style={[styles.mask, maskStyle]} />
        </View>
      </MediaRow>
    </Card>
  );
}

const styles = StyleSheet.create({
  field: { paddingHorizontal: spacing.medium, paddingVertical: spacing.small },
  value: { alignSelf: 'flex-start', maxWidth: '100%' },
  mask: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    left: 0,
    borderRadius: spacing.tiny,
    backgroundColor: palette.slate,
  },
});
