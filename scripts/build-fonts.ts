import { copyFile, mkdir, readdir, readFile, writeFile } from 'node:fs/promises';
import path from 'node:path';

import subsetFont from 'subset-font';

const ROOT = path.resolve(import.meta.dirname, '..');
const OUTPUT_DIRECTORY = path.join(ROOT, 'mobile/assets/fonts');
const POPPINS_DIRECTORY = path.join(ROOT, 'node_modules/@expo-google-fonts/poppins');
const ICONS_DIRECTORY = path.join(
  ROOT,
  'node_modules/@expo/vector-icons/build/vendor/react-native-vector-icons',
);
const POPPINS_WEIGHTS = ['400Regular', '500Medium', '600SemiBold', '800ExtraBold'];
const ICON_SOURCE_DIRECTORIES = [
  'mobile/src',
  'dev/panel',
  'dev/fakes/app',
  'dev/preview/services',
];

/** All of Poppins but its Devanagari, which the system font draws like any other script. */
const TEXT_CODE_POINT_RANGES = [
  [0x0020, 0x08ff],
  [0x1e00, 0x25ff],
  [0xfb00, 0xfb06],
] as const;

async function writeSubset(fontPath: string, codePoints: number[], fileName: string) {
  const text = String.fromCodePoint(...codePoints);
  const subset = await subsetFont(await readFile(fontPath), text, { targetFormat: 'sfnt' });
  await writeFile(path.join(OUTPUT_DIRECTORY, fileName), subset);
  console.log(`${fileName}: ${subset.length} bytes`);
}

async function buildTextFonts(): Promise<void> {
  const codePoints = TEXT_CODE_POINT_RANGES.flatMap(([first, last]) =>
    Array.from({ length: last - first + 1 }, (_value, index) => first + index),
  );
  for (const weight of POPPINS_WEIGHTS) {
    const fontPath = path.join(POPPINS_DIRECTORY, weight, `Poppins_${weight}.ttf`);
    await writeSubset(fontPath, codePoints, `poppins-${parseInt(weight, 10)}.ttf`);
  }
  await copyFile(
    path.join(POPPINS_DIRECTORY, 'LICENSE_FONT'),
    path.join(OUTPUT_DIRECTORY, 'poppins-license.txt'),
  );
}

async function listQuotedWords(directory: string): Promise<string[]> {
  const fileNames = await readdir(path.join(ROOT, directory), { recursive: true });
  const sources = await Promise.all(
    fileNames
      .filter((name) => /(?<!\.test)\.tsx?$/.test(name))
      .map((name) => readFile(path.join(ROOT, directory, name), 'utf8')),
  );
  return sources.flatMap((source) => source.match(/(?<=['"])[a-z-]+(?=['"])/g) ?? []);
}

/** Keeps each icon whose name is a string in the source, in its filled and outline forms. */
async function buildIconFont(): Promise<void> {
  const words = (await Promise.all(ICON_SOURCE_DIRECTORIES.map(listQuotedWords))).flat();
  const names = new Set(words);
  const allGlyphs: Record<string, number> = JSON.parse(
    await readFile(path.join(ICONS_DIRECTORY, 'glyphmaps/Ionicons.json'), 'utf8'),
  );
  const glyphs = Object.fromEntries(
    Object.entries(allGlyphs).filter(
      ([name]) => names.has(name) || names.has(name.replace(/-outline$/, '')),
    ),
  );
  const fontPath = path.join(ICONS_DIRECTORY, 'Fonts/Ionicons.ttf');
  await writeSubset(fontPath, Object.values(glyphs), 'icons.ttf');
  await writeFile(
    path.join(OUTPUT_DIRECTORY, 'icons.json'),
    `${JSON.stringify(glyphs, null, 2)}\n`,
  );
}

await mkdir(OUTPUT_DIRECTORY, { recursive: true });
await buildTextFonts();
await buildIconFont();
