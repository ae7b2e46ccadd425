import { StyleSheet, View } from 'react-native';
import { Polygon } from 'react-native-svg';
import { Mascot } from '@/components/illustrations/Mascot';
import { ObjectIllustration } from '@/components/illustrations/ObjectIllustration';
import { palette } from '@/components/illustrations/palette';
import { DecorativeSvg } from '@/components/illustrations/parts/DecorativeSvg';
import { Glow } from '@/components/illustrations/parts/Glow';
import { Sparkle } from '@/components/illustrations/parts/Sparkle';
import { colors } from '@/theme';
import { useAgeGroup } from '../AgeGroupContext';
import { SpringInView } from '../SpringInView';

const ARTWORK_SIZE = 260;
const HEXAGON_POINTS = '0,-66 57,-33 57,33 0,66 -57,33 -57,-33';
const SPARKLES = [
  { x: -74, y: -48, radius: 10, color: palette.pink },
  { x: -30, y: -84, radius: 6, color: palette.sky },
  { x: 44, y: -76, radius: 11, color: palette.cream },
  { x: 84, y: -30, radius: 7, color: palette.green },
  { x: -86, y: 22, radius: 7, color: palette.violet },
  { x: -52, y: 74, radius: 9, color: palette.cream },
];

/** A star with Flick for ages 6 to 10; from 11, a badge that holds `badgeIllustration`. */
export function RewardArtwork({ badgeIllustration }) {
  const { hasMascot, tone } = useAgeGroup();
  return (
    <View style={styles.artwork}>
      <SpringInView initialScale={0.3} style={StyleSheet.absoluteFill}>
        <DecorativeSvg size={ARTWORK_SIZE} viewBox="-100 -100 200 200">
          <Glow radius={100} color={hasMascot ? palette.amber : colors[tone]} />
          {hasMascot ? (
            SPARKLES.map((sparkle) => <Sparkle key={sparkle.x} {...sparkle} />)
          ) : (
            <Polygon
              points={HEXAGON_POINTS}
              fill={colors.surfaceRaised}
              stroke={colors[tone]}
              strokeWidth={5}
              strokeLinejoin="round"
            />
          )}
        </DecorativeSvg>
      </SpringInView>
      <SpringInView initialScale={0.1}>
        <ObjectIllustration
          name={hasMascot ? 'star' : badgeIllustration}
          size={hasMascot ? 168 : 88}
        />
      </SpringInView>
      {hasMascot && (
        <SpringInView initialOffsetY={60} style={styles.mascot}>
          <Mascot size={124} />
        </SpringInView>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  artwork: {
    width: ARTWORK_SIZE,
    height: ARTWORK_SIZE,
    alignSelf: 'center',
    alignItems: 'center',
    justifyContent: 'center',
  },
  mascot: { position: 'absolute', right: -24, bottom: 0 },
});
