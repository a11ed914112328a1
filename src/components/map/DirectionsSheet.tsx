// Offers the maps apps that can give turn-by-turn directions to a visit.
import { openURL } from 'expo-linking';
import { type ReactElement, useState } from 'react';
import { Platform } from 'react-native';

import { BottomSheet } from '@/components/BottomSheet';
import { Button } from '@/components/Button';
import { FormError } from '@/components/FormError';
import { t } from '@/i18n';
import type { Coordinates } from '@/models/coordinates';
import { type DirectionsLink, getDirectionsLinks } from '@/models/directions';

interface DirectionsSheetProps {
  name: string;
  coordinates: Coordinates;
  onClose: () => void;
}

export function DirectionsSheet({
  name,
  coordinates,
  onClose,
}: DirectionsSheetProps): ReactElement {
  const [errorMessage, setErrorMessage] = useState<string | null>(null);
  const links = getDirectionsLinks(coordinates, Platform.OS === 'ios' ? Platform.Version : null);

  async function openLink({ provider, url }: DirectionsLink): Promise<void> {
    try {
      await openURL(url);
      onClose();
    } catch {
      setErrorMessage(t('map.directions.failure', { name: t(`map.directions.${provider}`) }));
    }
  }

  return (
    <BottomSheet title={t('map.directions.title')} subtitle={name} onClose={onClose}>
      {links.map((link) => (
        <Button
          key={link.provider}
          variant="tonal"
          icon={`logo-${link.provider}`}
          label={t(`map.directions.${link.provider}`)}
          onPress={() => void openLink(link)}
        />
      ))}
      <FormError message={errorMessage} />
    </BottomSheet>
  );
}
