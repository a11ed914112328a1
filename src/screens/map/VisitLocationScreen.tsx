// Places one visit on the map and saves its location.
import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { EditorScreen } from '@/components/EditorScreen';
import { LocationPicker } from '@/components/map/LocationPicker';
import { NoticeBanner } from '@/components/NoticeBanner';
import { getVisitAppearance } from '@/components/visits/visitAppearance';
import { VisitUnavailableNotice } from '@/components/visits/VisitUnavailableNotice';
import { useEditor } from '@/hooks/useEditor';
import { usePickerRegion } from '@/hooks/usePickerRegion';
import { useSession } from '@/hooks/useSession';
import { useVisitSummary } from '@/hooks/useVisits';
import { t } from '@/i18n';
import { type Coordinates, getVisitCoordinates } from '@/models/coordinates';
import type { StackScreenProps } from '@/navigation/routes';
import { updateVisit } from '@/store/visitActions';
import { readableWidth, spacing } from '@/ui/tokens';

export function VisitLocationScreen({ route }: StackScreenProps<'VisitLocation'>): ReactElement {
  const { visitId } = route.params;
  const session = useSession();
  const currentSummary = useVisitSummary(visitId);
  // Read once, so that a sync neither moves the pin nor removes the map.
  const [summary] = useState(currentSummary);
  const [newCoordinates, setNewCoordinates] = useState<Coordinates | null>(null);
  const [isSubmitted, setIsSubmitted] = useState(false);
  const editor = useEditor({ isDirty: newCoordinates !== null });
  const coordinates = newCoordinates ?? (summary ? getVisitCoordinates(summary.visit) : null);
  const pickerRegion = usePickerRegion(coordinates);

  async function saveLocation(): Promise<void> {
    setIsSubmitted(true);
    if (currentSummary && coordinates) {
      await updateVisit(session, visitId, { ...newCoordinates });
      editor.finish();
    }
  }

  return (
    <EditorScreen
      editor={editor}
      title={t('map.location.title')}
      subtitle={summary?.visit.name}
      isScrollable={false}
      onSave={saveLocation}
    >
      <View style={styles.content}>
        {summary && (
          <LocationPicker
            coordinates={coordinates}
            initialRegion={pickerRegion}
            address={summary.visit.address}
            appearance={getVisitAppearance(summary.visit.type, summary.labels)}
            onChange={setNewCoordinates}
          />
        )}
        <View style={styles.notices}>
          <VisitUnavailableNotice visitId={visitId} />
          {isSubmitted && !coordinates && (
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
