import { StyleSheet, useWindowDimensions } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { ObjectIllustration } from '@/components/illustrations/ObjectIllustration';
import { useAnimatedFraction } from '@/hooks/useAnimatedFraction';
import { tones } from '@/theme';
import { ActivityText } from '../ActivityText';
import { GameStage } from '../GameStage';
import { useShakeAngle } from '../useShakeAngle';
import { SORT_SIDES } from './sortSides';
import { SwipeLabel } from './SwipeLabel';
import { useCardSwipe } from './useCardSwipe';

const TILT_DEGREES_PER_POINT = 0.06;
const ILLUSTRATION_HEIGHT_RATIO = 0.15;

/** `position` is sorted (flying off), top or waiting. `restAngle` is in degrees. */
export function SortCard({ card, categories, position, restAngle, shakeKey, onSort }) {
  const { width: windowWidth, height: windowHeight } = useWindowDimensions();
  const isTop = position === 'top';
  const exitDirection =
    SORT_SIDES[categories.findIndex(({ id }) => id === card.categoryId)].direction;

  function handleSwipe(direction) {
    onSort(categories[SORT_SIDES.findIndex((side) => side.direction === direction)].id);
  }

  const { gesture, dragX } = useCardSwipe({
    isEnabled: isTop,
    exitDirection,
    onSwipe: handleSwipe,
  });
  const exitFraction = useAnimatedFraction(position === 'sorted' ? 1 : 0);
  const stackAngle = useAnimatedFraction(restAngle);
  const shakeAngle = useShakeAngle(shakeKey);

  const motionStyle = useAnimatedStyle(() => {
    const translateX = dragX.get() + exitFraction.get() * exitDirection * windowWidth;
    const angle = stackAngle.get() + shakeAngle.get() + translateX * TILT_DEGREES_PER_POINT;
    return {
      opacity: 1 - exitFraction.get() ** 2,
      transform: [{ translateX }, { rotate: `${angle}deg` }],
    };
  });

  return (
    <GestureDetector gesture={gesture} touchAction="pan-y">
      <Animated.View
        aria-hidden={!isTop}
        style={[isTop ? styles.topCard : styles.inactiveCard, motionStyle]}
      >
        <GameStage style={styles.face}>
          {position !== 'waiting' && (
            <>
              <ObjectIllustration
                name={card.illustration}
                size={windowHeight * ILLUSTRATION_HEIGHT_RATIO}
              />
              <ActivityText isBold variant="bodyLarge" align="center">
                {card.text}
              </ActivityText>
            </>
          )}
        </GameStage>
        {categories.map((category, index) => (
          <SwipeLabel
            key={category.id}
            category={category}
            side={SORT_SIDES[index]}
            dragX={dragX}
          />
        ))}
      </Animated.View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  topCard: { flexGrow: 1 },
  inactiveCard: { position: 'absolute', inset: 0, pointerEvents: 'none' },
  face: { borderWidth: 2, borderColor: tones.accent.border },
});
