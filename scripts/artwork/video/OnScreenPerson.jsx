import { useId } from 'react';
import { ClipPath, G, Rect } from 'react-native-svg';
import { Person } from '@/components/illustrations/characters/Person';
import { palette } from '@/components/illustrations/palette';
import { Layer } from '@/components/illustrations/parts/Layer';
import { Stroke } from '@/components/illustrations/parts/Stroke';

const SCREEN_BOUNDS = { x: -52, y: -64, width: 104, height: 128, rx: 12 };

/** A person who appears in a video clip, and is not in the room. */
export function OnScreenPerson({ x, ...person }) {
  const clipPathId = useId();
  return (
    <Layer x={x} y={114}>
      <ClipPath id={clipPathId}>
        <Rect {...SCREEN_BOUNDS} />
      </ClipPath>
      <Rect {...SCREEN_BOUNDS} fill={palette.denim} />
      <G clipPath={`url(#${clipPathId})`}>
        <Layer y={126} scale={1.15} isMirrored>
          <Person {...person} />
        </Layer>
        <Rect x={-52} y={44} width={104} height={20} fill={palette.midnight} />
      </G>
      <Stroke d="M-40 53h80" color={palette.steel} width={3} />
      <Stroke d="M-40 53h30" color={palette.coral} width={3} />
      <Rect {...SCREEN_BOUNDS} fill="none" stroke={palette.silver} strokeWidth={4} />
    </Layer>
  );
}
