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
    // The store is read again, because the visit can vanish while Save waits for a lookup.
    if (coordinates && session.store.getState().summariesById.has(visitId)) {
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
        <View style={styles.notices}>
          <VisitUnavailableNotice visitId={visitId} />
          {isSubmitted && !draft.coordinates && (
            <NoticeBanner tone="error" message={t('map.location.required')} />
          )}
        </View>
      </View>
    </EditorScreen>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1 },
  notices: {
    ...readableWidth,
    position: 'absolute',
    gap: spacing.sm,
    padding: spacing.lg,
    pointerEvents: 'box-none',
  },
});
