import { StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { AppText } from '@/components/common/AppText';
import { Icon } from '@/components/common/Icon';
import { colors, radii, spacing } from '@/theme';
import { SWIPE_DISTANCE } from './useCardSwipe';

/** Names `category` on a card while `dragX` moves towards its `side`. */
export function SwipeLabel({ category, side: { direction, tone }, dragX }) {
  const opacityStyle = useAnimatedStyle(() => ({
    opacity: Math.min(1, Math.max(0, (direction * dragX.get()) / SWIPE_DISTANCE)),
  }));
  // The trailing corner stays on screen during the swipe.
  const corner = direction > 0 ? { left: spacing.card } : { right: spacing.card };
  return (
    <Animated.View
      aria-hidden
      style={[styles.label, corner, { backgroundColor: colors[tone] }, opacityStyle]}
    >
      <Icon name={category.icon} color="onPrimary" />
      <AppText variant="subheading" color="onPrimary">
        {category.label}
      </AppText>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  label: {
    position: 'absolute',
    top: spacing.card,
    maxWidth: '85%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.small,
    padding: spacing.medium,
    borderRadius: radii.tile,
  },
});
