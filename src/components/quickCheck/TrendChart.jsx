import { StyleSheet, View } from 'react-native';
import Svg, {
  Circle,
  Defs,
  G,
  Line,
  LinearGradient,
  Polygon,
  Polyline,
  Stop,
  Text,
} from 'react-native-svg';
import { colors, fontFamilies } from '@/theme';

const WIDTH = 320;
const HEIGHT = 140;
// The plot spans scores 0 to 100. Its margins leave room for the points and their labels.
const PLOT = { left: 18, right: 302, top: 28, bottom: 132 };
const LABEL_OFFSET = 13;

function getPoint(score, index, scores) {
  return {
    x: PLOT.left + ((PLOT.right - PLOT.left) * index) / (scores.length - 1),
    y: PLOT.bottom - (PLOT.bottom - PLOT.top) * score.fraction,
    score,
  };
}

/** A line through two or more `scores`, oldest first. `label` describes it for screen readers. */
export function TrendChart({ scores, label }) {
  const points = scores.map(getPoint);
  const linePoints = points.map(({ x, y }) => `${x},${y}`).join(' ');
  const fillPoints = `${PLOT.left},${PLOT.bottom} ${linePoints} ${PLOT.right},${PLOT.bottom}`;

  return (
    <View accessible role="img" aria-label={label} style={styles.chart}>
      <Svg width="100%" height="100%" viewBox={`0 0 ${WIDTH} ${HEIGHT}`}>
        <Defs>
          <LinearGradient id="trendFill" x1="0" y1="0" x2="0" y2="1">
            <Stop offset="0" stopColor={colors.primary} stopOpacity={0.3} />
            <Stop offset="1" stopColor={colors.primary} stopOpacity={0} />
          </LinearGradient>
        </Defs>
        <Line x1={0} x2={WIDTH} y1={PLOT.bottom} y2={PLOT.bottom} stroke={colors.progressTrack} />
        <Polygon points={fillPoints} fill="url(#trendFill)" />
        <Polyline points={linePoints} fill="none" stroke={colors.primary} strokeWidth={3} />
        {points.map(({ x, y, score }) => (
          <G key={x}>
            <Circle
              cx={x}
              cy={y}
              r={7}
              fill={colors[score.tone]}
              stroke={colors.surface}
              strokeWidth={3}
            />
            <Text
              x={x}
              y={y - LABEL_OFFSET}
              textAnchor="middle"
              fontFamily={fontFamilies.bodyBold}
              fontSize={16}
              fill={colors.textPrimary}
            >
              {String(score.value)}
            </Text>
          </G>
        ))}
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({ chart: { aspectRatio: WIDTH / HEIGHT } });
