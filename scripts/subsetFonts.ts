/** Runs after `npm install`. Writes Latin-only copies of the app's fonts, a third of their size. */
import { mkdir, readFile, writeFile } from 'node:fs/promises';
import path from 'node:path';

import subsetFont from 'subset-font';

const OUTPUT_DIRECTORY = 'frontend/assets/fonts';

const FONT_MODULES = [
  '@expo-google-fonts/barlow-condensed/700Bold/BarlowCondensed_700Bold.ttf',
  '@expo-google-fonts/inter/400Regular/Inter_400Regular.ttf',
  '@expo-google-fonts/inter/700Bold/Inter_700Bold.ttf',
  '@expo-google-fonts/inter/800ExtraBold/Inter_800ExtraBold.ttf',
];

/** Inclusive. The phone draws any other character in its system font. */
const CODE_POINT_RANGES = {
  latin: [0x20, 0x17f],
  punctuation: [0x2009, 0x203a],
  currencies: [0x20a0, 0x20c0],
  arrows: [0x2190, 0x2193],
  minusSign: [0x2212, 0x2212],
} as const;

/** The name table's licence text and URL, which the Open Font License requires each copy to keep. */
const LICENSE_NAME_IDS = [13, 14];

function listCodePoints([first, last]: readonly [number, number]): number[] {
  return Array.from({ length: last - first + 1 }, (_, offset) => first + offset);
}

async function writeFontSubsets(): Promise<void> {
  const text = String.fromCodePoint(...Object.values(CODE_POINT_RANGES).flatMap(listCodePoints));
  await mkdir(OUTPUT_DIRECTORY, { recursive: true });
  for (const fontModule of FONT_MODULES) {
    const font = await readFile(require.resolve(fontModule));
    const subset = await subsetFont(font, text, {
      targetFormat: 'sfnt',
      preserveNameIds: LICENSE_NAME_IDS,
    });
    await writeFile(path.join(OUTPUT_DIRECTORY, path.basename(fontModule)), subset);
  }
}

void writeFontSubsets();
