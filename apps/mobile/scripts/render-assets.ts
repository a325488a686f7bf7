/** Renders each SVG file of assets/source, at its declared size, to a PNG file in assets. */
import { readdirSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { Resvg } from '@resvg/resvg-js';

const OUTPUT_DIRECTORY = path.join(__dirname, '../assets');
const SOURCE_DIRECTORY = path.join(OUTPUT_DIRECTORY, 'source');
const FONT_WEIGHTS = ['400Regular', '500Medium', '600SemiBold', '700Bold'];

// System fonts are off so that every machine renders the same pixels.
const font = {
  loadSystemFonts: false,
  defaultFontFamily: 'Inter',
  fontFiles: FONT_WEIGHTS.map((weight) =>
    require.resolve(`@expo-google-fonts/inter/${weight}/Inter_${weight}.ttf`),
  ),
};

for (const fileName of readdirSync(SOURCE_DIRECTORY).filter((name) => name.endsWith('.svg'))) {
  const image = new Resvg(readFileSync(path.join(SOURCE_DIRECTORY, fileName)), { font }).render();
  const outputName = `${path.parse(fileName).name}.png`;
  writeFileSync(path.join(OUTPUT_DIRECTORY, outputName), image.asPng());
  process.stdout.write(`${outputName} ${image.width}x${image.height}\n`);
}
