import { BUTTON_COLORS, COLORS, TONES } from '@/theme/colors';

/** WCAG 2 relative luminance of `#RRGGBB`. */
function calculateLuminance(color) {
  const [red, green, blue] = [1, 3, 5].map(index => {
    const value = parseInt(color.slice(index, index + 2), 16) / 255;
    return value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function calculateContrast(firstColor, secondColor) {
  const luminances = [firstColor, secondColor].map(calculateLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

const PAGE_TEXT_COLORS = [
  'text',
  'textSecondary',
  'primary',
  'germinationText',
  'successText',
  'dangerText',
];
const TEXT_PAIRS = [
  ...['background', 'surface', 'surfaceMuted'].flatMap(background =>
    PAGE_TEXT_COLORS.map(foreground => [foreground, background])
  ),
  ...[...Object.values(TONES), ...Object.values(BUTTON_COLORS)]
    .filter(pair => pair.background)
    .map(pair => [pair.foreground, pair.background]),
  ['onHero', 'heroSurface'],
  ['onHeroSecondary', 'heroSurface'],
  ['onHero', 'toastSurface'],
  ['germination', 'toastSurface'],
];

it('reproduces the 21:1 of black on white', () => {
  expect(calculateContrast('#000000', '#FFFFFF')).toBeCloseTo(21);
});

describe.each(['light', 'dark'])('%s theme', colorScheme => {
  it.each(TEXT_PAIRS)('%s on %s reaches 4.5:1', (foreground, background) => {
    const colors = COLORS[colorScheme];

    expect(
      calculateContrast(colors[foreground], colors[background])
    ).toBeGreaterThanOrEqual(4.5);
  });
});
