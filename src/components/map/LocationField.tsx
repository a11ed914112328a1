// The location part of the Visit Editor: a preview that opens the picker, GPS and address search.
import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import type { VisitAppearance } from '@/components/visits/visitAppearance';
import type { LocationLookup } from '@/hooks/useLocationLookup';
import type { Coordinates } from '@/models/coordinates';
import { spacing } from '@/ui/tokens';

import { LocationPickerDialog } from './LocationPickerDialog';
import { LocationPreview } from './LocationPreview';
import { LookupControls } from './LookupControls';

interface LocationFieldProps {
  coordinates: Coordinates | null;
  address: string;
  appearance: VisitAppearance;
  lookup: LocationLookup;
  /** Receives null when the user removes the location. */
  onChange: (coordinates: Coordinates | null) => void;
}

export function LocationField({
  coordinates,
  address,
  appearance,
  lookup,
  onChange,
}: LocationFieldProps): ReactElement {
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
        <LocationPickerDialog
          initialCoordinates={coordinates}
          address={address}
          appearance={appearance}
          onConfirm={onChange}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: spacing.md },
});
