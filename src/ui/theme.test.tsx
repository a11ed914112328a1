import { GRADIENT_COLORS } from './palettes';
import { getSwatchName, SWATCH_NAMES } from './swatches';
import { themes } from './theme';

const MIN_TEXT_CONTRAST = 4.5;

// The relative luminance and contrast ratio of WCAG 2.
function getLuminance(color: string) {
  return [0.2126, 0.7152, 0.0722].reduce((sum, weight, index) => {
    const value = Number.parseInt(color.slice(1 + 2 * index, 3 + 2 * index), 16) / 255;
    return sum + weight * (value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4);
  }, 0);
}

function getContrast(first: string, second: string) {
  const ratio = (getLuminance(first) + 0.05) / (getLuminance(second) + 0.05);
  return Math.max(ratio, 1 / ratio);
}

describe.each(['light', 'dark'] as const)('%s theme', (colorScheme) => {
  const { colors, swatches } = themes[colorScheme];

  it('keeps every swatch legible on its tint', () => {
    const contrasts = SWATCH_NAMES.map((name) =>
      getContrast(swatches[name].color, swatches[name].tint),
    );

    expect(Math.min(...contrasts)).toBeGreaterThanOrEqual(MIN_TEXT_CONTRAST);
  });

  it.each([
    ['textSecondary', 'background'],
    ['textSecondary', 'surface'],
    ['onPrimary', 'primary'],
    ['primary', 'primaryContainer'],
    ['error', 'background'],
    ['inversePrimary', 'inverseSurface'],
  ] as const)('keeps %s legible on %s', (foreground, background) => {
    expect(getContrast(colors[foreground], colors[background])).toBeGreaterThanOrEqual(
      MIN_TEXT_CONTRAST,
    );
  });

  it('keeps text legible on the light end of the gradient', () => {
    expect(getContrast(colors.onGradient, GRADIENT_COLORS[1])).toBeGreaterThanOrEqual(
      MIN_TEXT_CONTRAST,
    );
  });
});

describe('getSwatchName', () => {
  it('finds the swatch of a stored colour', () => {
    expect(getSwatchName('#833BBF')).toBe('purple');
  });

  it('returns slate without a label', () => {
    expect(getSwatchName(undefined)).toBe('slate');
  });
});
