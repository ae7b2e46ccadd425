import { Resvg } from '@resvg/resvg-js';
import { renderToStaticMarkup } from 'react-dom/server';

const FONT_OPTIONS = {
  loadSystemFonts: false,
  fontFiles: ['node_modules/@expo-google-fonts/dm-sans/700Bold/DMSans_700Bold.ttf'],
  defaultFontFamily: 'DM Sans',
};

/** Renders react-native-svg elements to a resvg image that is `width` pixels wide. */
export function rasterizeDrawing(drawing, { viewBox, width }) {
  const markup = renderToStaticMarkup(
    <svg xmlns="http://www.w3.org/2000/svg" viewBox={viewBox}>
      {drawing}
    </svg>,
  );
  return new Resvg(markup, { font: FONT_OPTIONS, fitTo: { mode: 'width', value: width } }).render();
}
