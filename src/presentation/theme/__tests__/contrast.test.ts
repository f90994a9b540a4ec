import { DARK_COLORS, LIGHT_COLORS, TONE_TINTS, type ColorToken } from '../colors';

type ColorPair = [foreground: ColorToken, background: ColorToken];

function combineTokens(foregrounds: ColorToken[], backgrounds: ColorToken[]) {
  return foregrounds.flatMap((foreground) =>
    backgrounds.map((background): ColorPair => [foreground, background]),
  );
}

const TEXT_PAIRS: ColorPair[] = [
  ...combineTokens(['text', 'secondary', 'primary', 'gold', 'red'], ['background', 'card']),
  // Badges, icon tiles and notices.
  ...(Object.entries(TONE_TINTS) as ColorPair[]),
  ...combineTokens(['text'], Object.values(TONE_TINTS)),
  // A selected radio card and a verse.
  ...combineTokens(['secondary'], ['primaryTint', 'goldTint']),
  // A pill and a neutral notice's action.
  ['primary', 'muted'],
  // Map pins, toasts and the destructive button.
  ...combineTokens(['card'], [...(Object.keys(TONE_TINTS) as ColorToken[]), 'text']),
  ['onPrimary', 'primary'],
  ['onBar', 'bar'],
];

const STAR_PAIRS: ColorPair[] = [
  ['star', 'card'],
  ['barStar', 'bar'],
];

/** WCAG 2 relative luminance of a '#RRGGBB' colour. */
function computeLuminance(color: string) {
  const [red, green, blue] = [1, 3, 5].map((offset) => {
    const channel = parseInt(color.slice(offset, offset + 2), 16) / 255;
    return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function computeContrast(firstColor: string, secondColor: string) {
  const luminances = [computeLuminance(firstColor), computeLuminance(secondColor)];
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

it('computes the known contrast of grey #767676 on white', () => {
  expect(computeContrast('#767676', '#FFFFFF')).toBeCloseTo(4.54);
});

describe.each([
  ['light', LIGHT_COLORS],
  ['dark', DARK_COLORS],
])('the %s theme', (_name, colors) => {
  it.each(TEXT_PAIRS)('gives %s on %s a contrast of at least 4.5', (foreground, background) => {
    expect(computeContrast(colors[foreground], colors[background])).toBeGreaterThanOrEqual(4.5);
  });

  it.each(STAR_PAIRS)('gives %s on %s a contrast of at least 3', (foreground, background) => {
    expect(computeContrast(colors[foreground], colors[background])).toBeGreaterThanOrEqual(3);
  });
});
