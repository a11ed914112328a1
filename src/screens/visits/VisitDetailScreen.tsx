// One visit: its fields, open plan, reminders and journal.
import { type ReactElement, useState } from 'react';

import { ShareWithFamilyNotice } from '@/components/family/ShareWithFamilyNotice';
import { IconButton } from '@/components/IconButton';
import { DraftNotices } from '@/components/journal/DraftNotices';
import { JournalTimeline } from '@/components/journal/JournalTimeline';
import { NextTimeSection } from '@/components/reminders/NextTimeSection';
import { StackScreen } from '@/components/StackScreen';
import { RejectionNotice } from '@/components/sync/RejectionNotice';
import { VisitActions } from '@/components/visitDetail/VisitActions';
import { VisitHeading } from '@/components/visitDetail/VisitHeading';
import { VisitNotesCard } from '@/components/visitDetail/VisitNotesCard';
import { VisitUnavailableState } from '@/components/visitDetail/VisitUnavailableState';
import { StarButton } from '@/components/visits/StarButton';
import { useCallPhone } from '@/hooks/useCallPhone';
import { useVisitSummary } from '@/hooks/useVisits';
import { t } from '@/i18n';
import type { VisitSummary } from '@/models/visitSummary';
import type { StackScreenProps } from '@/navigation/routes';

// The scroll offset beyond which the name's first line is out of view.
const NAME_SCROLL_OFFSET = 40;

function VisitDetail({ summary }: { summary: VisitSummary }): ReactElement {
  const callPhone = useCallPhone();
  const [isNameHidden, setIsNameHidden] = useState(false);

  const { id: visitId, name, phone } = summary.visit;
  const headerButtons = (
    <>
      {phone ? (
        <IconButton
          icon="call-outline"
          label={t('journal.detail.call')}
          onPress={() => callPhone(phone)}
        />
      ) : null}
      <StarButton summary={summary} variant="surface" />
    </>
  );

  return (
    <StackScreen
      title={isNameHidden ? name : undefined}
      isScrollable={false}
      headerRight={headerButtons}
    >
      <JournalTimeline
        summary={summary}
        onScroll={(offset) => setIsNameHidden(offset > NAME_SCROLL_OFFSET)}
      >
        <VisitHeading summary={summary} />
        <VisitActions summary={summary} />
        <DraftNotices visitId={visitId} />
        <RejectionNotice subjectId={visitId} />
        <NextTimeSection summary={summary} />
        <VisitNotesCard summary={summary} />
        <ShareWithFamilyNotice summary={summary} />
      </JournalTimeline>
    </StackScreen>
  );
}

export function VisitDetailScreen({ route }: StackScreenProps<'VisitDetail'>): ReactElement {
  const { visitId } = route.params;
  const summary = useVisitSummary(visitId);

  if (!summary) {
    return (
      <StackScreen>
        <RejectionNotice subjectId={visitId} />
        <VisitUnavailableState visitId={visitId} />
      </StackScreen>
    );
  }

  // Navigating to another visit can reuse this route. The key resets the scroll offset and sheets.
  return <VisitDetail key={visitId} summary={summary} />;
}
