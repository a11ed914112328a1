// The journal's title and entry count, with the one-tap "Not at home".
import { type ReactElement, useRef } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Chip } from '@/components/Chip';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import { useSession } from '@/hooks/useSession';
import { useSnackbar } from '@/hooks/useSnackbar';
import { t } from '@/i18n';
import { createJournalEntry, deleteJournalEntry } from '@/store/journalActions';
import { playSaveHaptic } from '@/ui/haptics';
import { spacing } from '@/ui/tokens';

interface JournalHeadingProps {
  visitId: string;
  entryCount: number;
}

// A save completes between the two taps of a double tap, so single flight alone records both.
const DOUBLE_TAP_INTERVAL_MS = 1000;

export function JournalHeading({ visitId, entryCount }: JournalHeadingProps): ReactElement {
  const session = useSession();
  const showSnackbar = useSnackbar();
  const { run } = useAsyncAction();
  const lastSaveTimeRef = useRef(0);

  async function recordNotAtHome(): Promise<void> {
    if (Math.abs(Date.now() - lastSaveTimeRef.current) < DOUBLE_TAP_INTERVAL_MS) {
      return;
    }
    const at = new Date().toISOString();
    const entry = await createJournalEntry(session, { visitId, at, outcome: 'not_at_home' });
    lastSaveTimeRef.current = Date.now();
    playSaveHaptic();
    showSnackbar(t('journal.timeline.notAtHomeSaved'), {
      label: t('common.undo'),
      onPress: () => deleteJournalEntry(session, entry),
    });
  }

  return (
    <View style={styles.row}>
      <View style={styles.titles}>
        <AppText role="heading" variant="subtitle">
          {t('journal.title')}
        </AppText>
        {entryCount > 0 && (
          <AppText variant="caption" color="textSecondary">
            {t('journal.entryCount', { count: entryCount })}
          </AppText>
        )}
      </View>
      <Chip
        icon="home-outline"
        label={t('journal.outcomes.not_at_home')}
        onPress={() => void run(recordNotAtHome)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },
  titles: { flexDirection: 'row', alignItems: 'baseline', gap: 6 },
});
