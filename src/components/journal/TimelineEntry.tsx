// One row of the timeline: a dot on the line, beside a card or a plain "Not at home" row.
import { useNavigation } from '@react-navigation/native';
import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { PressableCard } from '@/components/Card';
import { Touchable } from '@/components/Touchable';
import { t } from '@/i18n';
import type { JournalEntry } from '@/models/records';
import type { StackNavigation } from '@/navigation/routes';
import { useAppTheme } from '@/ui/theme';
import { radii, spacing } from '@/ui/tokens';

import { EntryContent } from './EntryContent';

interface TimelineEntryProps {
  entry: JournalEntry;
  /** Ends the line at this entry's dot. */
  isLast: boolean;
}

export const TimelineEntry = memo(function TimelineEntry({
  entry,
  isLast,
}: TimelineEntryProps): ReactElement {
  const navigation = useNavigation<StackNavigation>();
  const { colors } = useAppTheme();
  const isConversation = entry.outcome === 'conversation';
  const Container = isConversation ? PressableCard : Touchable;
  const dotColor = isConversation ? colors.primary : colors.outline;

  function openEditor(): void {
    navigation.navigate('JournalEntryEditor', { visitId: entry.visitId, entryId: entry.id });
  }

  return (
    <View style={styles.row}>
      <View
        style={[
          styles.line,
          isLast ? styles.lastLine : styles.continuingLine,
          { backgroundColor: colors.divider },
        ]}
      />
      <View style={[styles.dot, { backgroundColor: dotColor }]} />
      <Container
        accessibilityHint={t('journal.timeline.editHint')}
        onPress={openEditor}
        style={!isConversation && styles.attempt}
      >
        <EntryContent entry={entry} />
      </Container>
    </View>
  );
});

const DOT_SIZE = 12;
const DOT_TOP = 18;
const LINE_WIDTH = 2;

const styles = StyleSheet.create({
  row: {
    marginHorizontal: spacing.lg,
    paddingLeft: DOT_SIZE + spacing.md,
    paddingBottom: spacing.sm,
  },
  line: { position: 'absolute', top: 0, left: (DOT_SIZE - LINE_WIDTH) / 2, width: LINE_WIDTH },
  continuingLine: { bottom: 0 },
  lastLine: { height: DOT_TOP },
  dot: {
    position: 'absolute',
    top: DOT_TOP,
    left: 0,
    width: DOT_SIZE,
    height: DOT_SIZE,
    borderRadius: radii.round,
  },
  attempt: { gap: spacing.sm, paddingHorizontal: spacing.lg, paddingVertical: 14 },
});
