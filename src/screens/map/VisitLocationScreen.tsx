// Places a visit that has no location on the map, and saves its pin.
import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { EditorScreen } from '@/components/EditorScreen';
import { LocationPicker } from '@/components/map/LocationPicker';
import { NoticeBanner } from '@/components/NoticeBanner';
import { getVisitAppearance } from '@/components/visits/visitAppearance';
import { VisitUnavailableNotice } from '@/components/visits/VisitUnavailableNotice';
import { useEditor } from '@/hooks/useEditor';
import { useLocationDraft } from '@/hooks/useLocationDraft';
import { usePickerRegion } from '@/hooks/usePickerRegion';
import { useSession } from '@/hooks/useSession';
import { useVisitSummary } from '@/hooks/useVisits';
import { t } from '@/i18n';
import type { Coordinates } from '@/models/coordinates';
import type { StackScreenProps } from '@/navigation/routes';
import { assertVisitAvailable } from '@/store/assertVisitAvailable';
import { updateVisit } from '@/store/visitActions';
import { readableWidth, spacing } from '@/ui/tokens';

export function VisitLocationScreen({ route }: StackScreenProps<'VisitLocation'>): ReactElement {
  const { visitId } = route.params;
  const session = useSession();
  const currentSummary = useVisitSummary(visitId);
  // Read once, so that a deletion on another device does not remove the map.
  const [summary] = useState(currentSummary);
  const draft = useLocationDraft(null, summary?.visit.address ?? '');
  const [isSubmitted, setIsSubmitted] = useState(false);
  const editor = useEditor({ isDirty: draft.isDirty });
  const pickerRegion = usePickerRegion(null);

  async function saveLocation(coordinates: Coordinates | null): Promise<void> {
    setIsSubmitted(true);
    if (coordinates) {
      assertVisitAvailable(session, visitId);
      await updateVisit(session, visitId, coordinates);
      editor.finish();
    }
  }

  return (
    <EditorScreen
      editor={editor}
      title={t('map.location.title')}
      subtitle={summary?.visit.name}
      isScrollable={false}
      blockingNotice={currentSummary ? null : <VisitUnavailableNotice visitId={visitId} />}
      onSave={() => draft.submitPin(saveLocation)}
    >
      <View style={styles.content}>
        {summary && (
          <LocationPicker
            draft={draft}
            initialRegion={pickerRegion}
            appearance={getVisitAppearance(summary.visit.type, summary.labels)}
          />
        )}
        {isSubmitted && !draft.coordinates && (
          <View style={styles.notice}>
            <NoticeBanner tone="error" message={t('map.location.required')} />
          </View>
        )}
      </View>
    </EditorScreen>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1 },
  notice: {
    ...readableWidth,
    position: 'absolute',
    padding: spacing.lg,
    pointerEvents: 'box-none',
  },
});
