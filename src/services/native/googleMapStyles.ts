// Google Maps styles for each colour scheme. Apple Maps has its own dark style.
import type { MapStyleElement } from 'react-native-maps';

import { type ColorScheme, palettes } from '@/ui/palettes';

const { background, divider, textSecondary } = palettes.dark;

// Icons of shops and other places would look like the app's own pins.
const hiddenPlaceIcons: MapStyleElement = {
  featureType: 'poi',
  elementType: 'labels.icon',
  stylers: [{ visibility: 'off' }],
};

export const googleMapStyles: Record<ColorScheme, MapStyleElement[]> = {
  light: [hiddenPlaceIcons],
  dark: [
    hiddenPlaceIcons,
    // Land is darker than the surface colour, so that the floating controls stand out from it.
    { elementType: 'geometry.fill', stylers: [{ color: background }] },
    { elementType: 'geometry.stroke', stylers: [{ color: divider }] },
    { elementType: 'labels.text.fill', stylers: [{ color: textSecondary }] },
    { elementType: 'labels.text.stroke', stylers: [{ color: background }] },
    { featureType: 'poi.park', elementType: 'geometry.fill', stylers: [{ color: '#1B3328' }] },
    { featureType: 'road', elementType: 'geometry.fill', stylers: [{ color: '#3A4849' }] },
    { featureType: 'water', elementType: 'geometry.fill', stylers: [{ color: '#12303F' }] },
  ],
};
