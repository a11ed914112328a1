// The preview map's background: a repeating drawing that shows panning. It depicts no real place.
import type { ColorScheme } from '@/ui/palettes';

const PATTERN_COLORS = {
  light: { land: '#EBEEE7', park: '#D5E8D1', lane: '#F8F9F5', road: '#FFFFFF' },
  dark: { land: '#101718', park: '#14251E', lane: '#192223', road: '#222D2E' },
};

/** Returns a CSS image. Each path leaves one edge where it enters the opposite one. */
export function getMapPattern(colorScheme: ColorScheme): string {
  const { land, park, lane, road } = PATTERN_COLORS[colorScheme];
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="900" height="900" fill="none">
    <rect width="900" height="900" fill="${land}"/>
    <g fill="${park}">
      <rect x="516" y="236" width="104" height="74" rx="14" transform="rotate(-3 568 273)"/>
      <rect x="262" y="716" width="96" height="84" rx="14"/>
      <rect x="106" y="96" width="112" height="108" rx="14"/>
      <rect x="668" y="440" width="108" height="70" rx="14"/>
    </g>
    <g stroke="${lane}" stroke-width="4">
      <path d="M90 0Q70 450 90 900M240 0Q255 450 240 900M490 0Q515 450 490 900M800 0Q785 450 800 900"/>
      <path d="M0 70Q450 90 900 70M0 330Q450 325 900 330M0 820Q450 810 900 820M246 500L502 492M372 150L640 142"/>
      <path d="M0 580C140 580 200 550 300 575S460 610 560 585S780 580 900 580"/>
    </g>
    <g stroke="${road}" stroke-width="9">
      <path d="M370 0C370 300 395 600 370 900M640 0C640 300 660 600 640 900"/>
      <path d="M0 225C300 250 600 200 900 225M0 420C300 440 600 400 900 420M0 690C300 715 600 665 900 690"/>
    </g>
  </svg>`;
  return `url("data:image/svg+xml,${encodeURIComponent(svg)}")`;
}
