// The location part of the Visit Editor: a preview that opens the picker, GPS and address search.
import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Overlay } from '@/components/Overlay';
import { useLocationLookup } from '@/hooks/useLocationLookup';
import { usePickerRegion } from '@/hooks/usePickerRegion';
import type { Coordinates } from '@/models/coordinates';
import { spacing } from '@/ui/tokens';

import type { LocationPickerProps } from './LocationPicker';
import { LocationPickerDialog } from './LocationPickerDialog';
import { LocationPreview } from './LocationPreview';
import { LookupControls } from './LookupControls';

interface LocationFieldProps extends Omit<LocationPickerProps, 'initialRegion'> {
  /** Receives null when the user removes the location. */
  onChange: (coordinates: Coordinates | null) => void;
}

export function LocationField({
  coordinates,
  address,
  appearance,
  onChange,
}: LocationFieldProps): ReactElement {
  const lookup = useLocationLookup(address, onChange);
  // Read outside the Overlay, whose content renders once more after the session has ended.
  const pickerRegion = usePickerRegion(coordinates);
  const [isPickerOpen, setIsPickerOpen] = useState(false);

  function openPicker(): void {
    lookup.cancelLookup();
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
      <LookupControls lookup={lookup} />
      {isPickerOpen && (
        <Overlay>
          <LocationPickerDialog
            initialCoordinates={coordinates}
            initialRegion={pickerRegion}
            address={address}
            appearance={appearance}
            onConfirm={onChange}
            onClose={() => setIsPickerOpen(false)}
          />
        </Overlay>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: spacing.md },
});
