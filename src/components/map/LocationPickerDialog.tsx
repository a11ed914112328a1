// The LocationPicker over the whole screen. The editor beneath it stays mounted and keeps its text.
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { SlideInDown, SlideOutDown } from 'react-native-reanimated';

import { EditorBar } from '@/components/EditorBar';
import { Overlay } from '@/components/Overlay';
import { Screen } from '@/components/Screen';
import { useAndroidBack } from '@/hooks/useAndroidBack';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import { useConfirmDiscard } from '@/hooks/useConfirmDiscard';
import { useLocationDraft } from '@/hooks/useLocationDraft';
import { usePickerRegion } from '@/hooks/usePickerRegion';
import { t } from '@/i18n';
import type { Coordinates } from '@/models/coordinates';

import { LocationPicker, type LocationPickerProps } from './LocationPicker';

interface LocationPickerDialogProps extends Pick<LocationPickerProps, 'appearance'> {
  initialCoordinates: Coordinates | null;
  address: string;
  onConfirm: (coordinates: Coordinates | null) => void;
  onClose: () => void;
}

/** The dialog is open for as long as it is mounted. */
export function LocationPickerDialog({
  initialCoordinates,
  address,
  appearance,
  onConfirm,
  onClose,
}: LocationPickerDialogProps): ReactElement {
  const confirmDiscard = useConfirmDiscard();
  const draft = useLocationDraft(initialCoordinates, address);
  const initialRegion = usePickerRegion(draft.coordinates);
  const { run, isPending } = useAsyncAction();

  async function requestClose(): Promise<void> {
    if (!draft.isDirty || (await confirmDiscard())) {
      onClose();
    }
  }

  function confirmLocation(coordinates: Coordinates | null): void {
    onConfirm(coordinates);
    onClose();
  }

  useAndroidBack(requestClose);

  return (
    <Overlay>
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
            isSaving={isPending}
            onClose={requestClose}
            onSave={() => void run(() => draft.submitPin(confirmLocation))}
          />
          <LocationPicker draft={draft} initialRegion={initialRegion} appearance={appearance} />
        </Screen>
      </Animated.View>
    </Overlay>
  );
}
