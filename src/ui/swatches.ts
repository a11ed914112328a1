// The 12 accent colours. A label stores the light value of its swatch.
export const SWATCH_COLORS = {
  red: { light: '#BE2F2A', dark: '#FF9C94' },
  orange: { light: '#AD470B', dark: '#FFAD7A' },
  amber: { light: '#8F5C00', dark: '#F5C35B' },
  olive: { light: '#58700F', dark: '#BBD56A' },
  green: { light: '#17753F', dark: '#72D69B' },
  teal: { light: '#0B7268', dark: '#62D5C6' },
  cyan: { light: '#0B6C8C', dark: '#6FCDEB' },
  blue: { light: '#1C62C4', dark: '#8FBCFF' },
  indigo: { light: '#5249D1', dark: '#B3AEFF' },
  purple: { light: '#833BBF', dark: '#D3A6F7' },
  pink: { light: '#B42C6E', dark: '#F9A0C8' },
  slate: { light: '#546277', dark: '#B1BDCF' },
} as const;

export type SwatchName = keyof typeof SWATCH_COLORS;

/** A swatch in one theme: `color` for text and icons, and `tint` for the background behind them. */
export interface Swatch {
  color: string;
  tint: string;
}

export const SWATCH_NAMES = Object.keys(SWATCH_COLORS) as SwatchName[];

/** Returns the swatch of a label's stored colour, or slate when there is no label. */
export function getSwatchName(storedColor: string | null | undefined): SwatchName {
  return SWATCH_NAMES.find((name) => SWATCH_COLORS[name].light === storedColor) ?? 'slate';
}
