import { palette } from '../palette';
import { Sparkle } from './Sparkle';
import { Stroke } from './Stroke';

// A round cap on a very short segment draws a dot, so that many stars cost one native view.
const BRIGHT_STARS = 'M22 28h.1M74 14h.1M58 66h.1M128 24h.1M226 16h.1M262 74h.1M302 40h.1';
const DIM_STARS = 'M12 78h.1M44 44h.1M98 42h.1M166 10h.1M198 38h.1M244 46h.1M288 12h.1M308 90h.1';

/** A star field of 320 by 100 units. */
export function Stars() {
  return (
    <>
      <Stroke d={BRIGHT_STARS} color={palette.white} width={2.2} opacity={0.75} />
      <Stroke d={DIM_STARS} color={palette.ice} width={1.6} opacity={0.45} />
      <Sparkle x={36} y={92} radius={3.5} color={palette.ice} />
      <Sparkle x={104} y={18} radius={4} />
      <Sparkle x={286} y={66} radius={3.5} />
    </>
  );
}
