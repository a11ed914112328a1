// The injected MapView, in the current colour scheme.
import type { ReactElement } from 'react';

import type { MapViewProps } from '@/services/MapView';
import { useServices } from '@/services/ServicesContext';
import { useAppTheme } from '@/ui/theme';

export function ThemedMap(props: Omit<MapViewProps, 'colorScheme'>): ReactElement {
  const { MapView } = useServices();
  const { dark } = useAppTheme();
  return <MapView {...props} colorScheme={dark ? 'dark' : 'light'} />;
}
