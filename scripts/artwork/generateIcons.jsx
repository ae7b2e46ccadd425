import { writeFileSync } from 'node:fs';
import { Rect } from 'react-native-svg';
import { palette } from '@/components/illustrations/palette';
import { Glow } from '@/components/illustrations/parts/Glow';
import { Lantern } from '@/components/illustrations/parts/Lantern';
import { Layer } from '@/components/illustrations/parts/Layer';
import { rasterizeDrawing } from './rasterizeDrawing';

const ICON_OPTIONS = { viewBox: '0 0 100 100', width: 1024 };
// Android launchers crop to a circle of 61% of the canvas.
const ADAPTIVE_PLACEMENT = { x: 50, y: 53.5, scale: 0.44 };

const drawingsByFileName = {
  'icon.png': (
    <>
      <Rect width={100} height={100} fill={palette.midnight} />
      <Glow x={50} y={56} radius={60} intensity={0.8} />
      <Layer x={50} y={56} scale={0.68}>
        <Lantern />
      </Layer>
    </>
  ),
  'adaptive-icon.png': (
    <>
      <Glow x={50} y={53} radius={40} intensity={0.8} />
      <Layer {...ADAPTIVE_PLACEMENT}>
        <Lantern />
      </Layer>
    </>
  ),
  'monochrome-icon.png': (
    <Layer {...ADAPTIVE_PLACEMENT}>
      <Lantern frameColor={palette.white} glassColor="none" flameColor={palette.white} />
    </Layer>
  ),
  'splash-icon.png': (
    <>
      <Glow x={50} y={52} radius={48} />
      <Layer x={50} y={54} scale={0.5}>
        <Lantern />
      </Layer>
    </>
  ),
};

for (const [fileName, drawing] of Object.entries(drawingsByFileName)) {
  const outputPath = `assets/images/${fileName}`;
  writeFileSync(outputPath, rasterizeDrawing(drawing, ICON_OPTIONS).asPng());
  console.log(`Wrote ${outputPath}`);
}
