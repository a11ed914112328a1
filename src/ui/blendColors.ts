// Computes opaque tints, which keep their contrast on any background and hide shadows beneath them.
const CHANNEL_OFFSETS = [1, 3, 5];

function parseChannel(color: string, offset: number): number {
  return Number.parseInt(color.slice(offset, offset + 2), 16);
}

/** Composites `foreground` at `opacity` (0 to 1) over `background`. Colours are `#RRGGBB`. */
export function blendColors(foreground: string, background: string, opacity: number): string {
  const channels = CHANNEL_OFFSETS.map((offset) => {
    const value =
      parseChannel(foreground, offset) * opacity + parseChannel(background, offset) * (1 - opacity);
    return Math.round(value).toString(16).padStart(2, '0');
  });
  return `#${channels.join('')}`;
}
