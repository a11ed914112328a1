// The location part of the Visit Editor: a preview that opens the picker, GPS and address search.
import { type ReactElement, useState } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { Portal } from 'react-native-paper';

import { useLocationLookup } from '@/hooks/useLocationLookup';
import type { Coordinates } from '@/models/coordinates';
import { spacing } from '@/ui/tokens';

import type { LocationPickerProps } from './LocationPicker';
import { LocationPickerDialog } from './LocationPickerDialog';
import { LocationPreview } from './LocationPreview';
import { LookupControls } from './LookupControls';

interface LocationFieldProps extends LocationPickerProps {
  /** Receives null when the user removes the location. */
  onChange: (coordinates: Coordinates | null) => void;
}

export function LocationField({
  coordinates,
  address,
  appearance,
  onChange,
}: LocationFieldProps): ReactElement {
  const lookup = useLocationLookup(onChange);
  const [isPickerOpen, setIsPickerOpen] = useState(false);

  function openPicker(): void {
    lookup.cancelLookup();
    Keyboard.dismiss();
    setIsPickerOpen(true);
  }

  function removeLocation(): void {
    lookup.cancelLookup();
    onChange(null);
  }

  return (
    <View style={styles.field}>
      <LocationPreview
        coordinates={coordinates}
        appearance={appearance}
        onPress={openPicker}
        onRemove={removeLocation}
      />
      <LookupControls lookup={lookup} address={address} />
      {isPickerOpen && (
        <Portal>
          <LocationPickerDialog
            initialCoordinates={coordinates}
            address={address}
            appearance={appearance}
            onConfirm={onChange}
            onClose={() => setIsPickerOpen(false)}
          />
        </Portal>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: spacing.md },
});
