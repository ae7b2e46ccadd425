import { Flick } from './characters/Flick';
import { DecorativeSvg } from './parts/DecorativeSvg';

export function Mascot({ size, expression = 'happy' }) {
  return (
    <DecorativeSvg size={size} viewBox="-70 -59 140 140">
      <Flick expression={expression} />
    </DecorativeSvg>
  );
}
