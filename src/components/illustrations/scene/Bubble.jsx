import { Rect, Text } from 'react-native-svg';
import { fontFamilies } from '@/theme';
import { palette } from '../palette';
import { Layer } from '../parts/Layer';
import { RoundedPath } from '../parts/RoundedPath';
import { SCENE_WIDTH } from './sceneLayout';

const FONT_SIZE = 14;
const HEIGHT = 28;
const PADDING = 13;
const EDGE_MARGIN = 10;
const WIDE_CHARACTERS = /[A-Z0-9mw@%]/g;

// SVG text cannot be measured before it is drawn.
function estimateTextWidth(text) {
  const wideCount = text.match(WIDE_CHARACTERS)?.length ?? 0;
  return FONT_SIZE * (wideCount * 0.72 + (text.length - wideCount) * 0.5);
}

/** Speech (with a tail that points at `x`) or an on-screen message, kept inside the scene. */
export function Bubble({ text, x, y = 21, scale, hasTail }) {
  const width = estimateTextWidth(text) + PADDING * 2;
  const minX = EDGE_MARGIN + width / 2;
  const centerX = Math.min(Math.max(x, minX), SCENE_WIDTH - minX);
  return (
    <Layer x={centerX} y={y} scale={scale}>
      <Rect
        x={-width / 2}
        y={-HEIGHT / 2}
        width={width}
        height={HEIGHT}
        rx={12}
        fill={palette.white}
      />
      {hasTail ? (
        <RoundedPath d={`M${x - centerX - 6} 12h12l-6 8z`} fill={palette.white} radius={1} />
      ) : (
        <Rect x={-width / 2} width={HEIGHT / 2} height={HEIGHT / 2} rx={2} fill={palette.white} />
      )}
      <Text
        y={5}
        fill={palette.indigo}
        fontFamily={fontFamilies.bodyBold}
        fontSize={FONT_SIZE}
        textAnchor="middle"
      >
        {text}
      </Text>
    </Layer>
  );
}
