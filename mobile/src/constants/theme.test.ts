import { darkTheme, lightTheme, tones } from './theme';

const MIN_TEXT_CONTRAST = 4.5;
const MIN_GRAPHIC_CONTRAST = 3;

const TEXT_PAIRS = [
  ...['background', 'surface'].flatMap((background) =>
    ['text', 'textSecondary', 'primary', 'warning', 'error', 'info'].map((foreground) => [
      foreground,
      background,
    ]),
  ),
  ...Object.values(tones).map(({ foreground, background }) => [foreground, background]),
  ['primary', 'primaryContainer'],
  ['textSecondary', 'primaryContainer'],
  ['onPrimary', 'primary'],
  ['onError', 'error'],
  ['onBadge', 'badge'],
  ['onHeader', 'headerBackground'],
  ['onHeaderSecondary', 'headerBackground'],
  ['onHeader', 'floatingBar'],
  ['onHeaderSecondary', 'floatingBar'],
];

/** WCAG 2's relative luminance of a `#RRGGBB` colour. */
function getLuminance(color) {
  const [red, green, blue] = color.match(/\w\w/g).map((hex) => {
    const channel = parseInt(hex, 16) / 255;
    return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrastRatio(...colors) {
  const luminances = colors.map(getLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

describe.each([
  ['light', lightTheme],
  ['dark', darkTheme],
])('the %s theme', (_name, { colors }) => {
  test.each(TEXT_PAIRS)('has legible %s text on %s', (foreground, background) => {
    const ratio = getContrastRatio(colors[foreground], colors[background]);

    expect(ratio).toBeGreaterThanOrEqual(MIN_TEXT_CONTRAST);
  });

  test.each(['background', 'surface'])('has distinct rating stars on %s', (background) => {
    const ratio = getContrastRatio(colors.rating, colors[background]);

    expect(ratio).toBeGreaterThanOrEqual(MIN_GRAPHIC_CONTRAST);
  });
});
