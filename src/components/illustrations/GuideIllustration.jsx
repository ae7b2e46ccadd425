import { Rect } from 'react-native-svg';
import { guideDrawings } from './guideDrawings';
import { PlacedObject } from './objects/PlacedObject';
import { palette } from './palette';
import { DecorativeSvg } from './parts/DecorativeSvg';

const TILE_COLORS = new Map([
  ['phishing', palette.sky],
  ['fake-websites', palette.violet],
  ['investment', palette.green],
  ['remote-access', palette.violet],
  ['fake-invoices', palette.yellow],
  ['online-shopping', palette.orange],
  ['impersonation', palette.sky],
  ['romance', palette.pink],
  ['family-emergency', palette.orange],
  ['jobs', palette.tealLight],
  ['prizes', palette.violet],
  ['qr-codes', palette.green],
  ['selling-renting', palette.sky],
  ['recovery', palette.tealLight],
]);

/** A guide that arrives in an update has no drawing of its own, and gets the general one. */
export function GuideIllustration({ guideId, size }) {
  return (
    <DecorativeSvg size={size} viewBox="0 0 100 100">
      <Rect
        width={100}
        height={100}
        rx={18}
        fill={TILE_COLORS.get(guideId) ?? palette.violet}
        opacity={0.15}
      />
      {TILE_COLORS.has(guideId) ? (
        guideDrawings[guideId]
      ) : (
        <PlacedObject name="book" x={50} y={50} size={68} />
      )}
    </DecorativeSvg>
  );
}
