import { objectDrawings } from './objects';
import { DecorativeSvg } from './parts/DecorativeSvg';

export function ObjectIllustration({ name, size }) {
  return (
    <DecorativeSvg size={size} viewBox="0 0 100 100">
      {objectDrawings[name]}
    </DecorativeSvg>
  );
}
