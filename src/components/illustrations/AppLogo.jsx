import { DecorativeSvg } from './parts/DecorativeSvg';
import { Glow } from './parts/Glow';
import { Lantern } from './parts/Lantern';

export function AppLogo({ size }) {
  return (
    <DecorativeSvg size={size} viewBox="-80 -86 160 160">
      <Glow y={-6} radius={80} />
      <Lantern />
    </DecorativeSvg>
  );
}
