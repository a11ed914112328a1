// The LocationPicker over the whole screen. The editor beneath it stays mounted and keeps its text.
import { type ReactElement, useState } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { SlideInDown, SlideOutDown } from 'react-native-reanimated';

import { EditorBar } from '@/components/EditorBar';
import { Screen } from '@/components/Screen';
import { useAndroidBack } from '@/hooks/useAndroidBack';
import { useConfirmDiscard } from '@/hooks/useConfirmDiscard';
import { t } from '@/i18n';
import type { Coordinates } from '@/models/coordinates';

import { LocationPicker, type LocationPickerProps } from './LocationPicker';

interface LocationPickerDialogProps extends Omit<LocationPickerProps, 'coordinates' | 'onChange'> {
  initialCoordinates: Coordinates | null;
  onConfirm: (coordinates: Coordinates) => void;
  onClose: () => void;
}

/** Render it in an Overlay. It is open for as long as it is mounted. */
export function LocationPickerDialog({
  initialCoordinates,
  onConfirm,
  onClose,
  ...pickerProps
}: LocationPickerDialogProps): ReactElement {
  const confirmDiscard = useConfirmDiscard();
  const [newCoordinates, setNewCoordinates] = useState<Coordinates | null>(null);

  async function requestClose(): Promise<void> {
    if (!newCoordinates || (await confirmDiscard())) {
      onClose();
    }
  }

  function confirmLocation(): void {
    if (newCoordinates) {
      onConfirm(newCoordinates);
    }
    onClose();
  }

  useAndroidBack(requestClose);

  return (
    <Animated.View
      role="dialog"
      aria-modal
      aria-label={t('map.location.title')}
      onAccessibilityEscape={requestClose}
      entering={SlideInDown}
      exiting={SlideOutDown}
      style={StyleSheet.absoluteFill}
    >
      <Screen statusBarColor="surface">
        <EditorBar
          title={t('map.location.title')}
          saveLabel={t('common.done')}
          onClose={requestClose}
          onSave={confirmLocation}
        />
        <LocationPicker
          {...pickerProps}
          coordinates={newCoordinates ?? initialCoordinates}
          onChange={setNewCoordinates}
        />
      </Screen>
    </Animated.View>
  );
}
