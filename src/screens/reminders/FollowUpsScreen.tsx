// Every planned follow-up. In a family it switches between the user's own and everyone's.
import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { EmptyState } from '@/components/EmptyState';
import { FollowUpList } from '@/components/reminders/FollowUpList';
import { SegmentedControl } from '@/components/SegmentedControl';
import { StackScreen } from '@/components/StackScreen';
import { useFollowUps } from '@/hooks/useFollowUps';
import { useSessionState } from '@/hooks/useSession';
import { t } from '@/i18n';
import { countDatedFollowUps, type FollowUpView, getDefaultView } from '@/models/followUps';
import type { StackScreenProps } from '@/navigation/routes';
import { readableWidth, spacing } from '@/ui/tokens';

const VIEWS: FollowUpView[] = ['mine', 'everyone'];

export function FollowUpsScreen({ navigation }: StackScreenProps<'FollowUps'>): ReactElement {
  const followUps = useFollowUps();
  const isInFamily = useSessionState((state) => state.user.familyId !== null);
  const [view, setView] = useState(() => getDefaultView(followUps));

  const emptyAction =
    countDatedFollowUps(followUps.everyone) > 0
      ? { label: t('followUps.empty.showEveryone'), onPress: () => setView('everyone') }
      : { label: t('followUps.empty.showVisits'), onPress: navigation.goBack };

  return (
    <StackScreen title={t('followUps.title')} isScrollable={false}>
      <View style={styles.content}>
        {isInFamily && (
          <View style={styles.views}>
            <SegmentedControl
              label={t('followUps.views.label')}
              options={VIEWS.map((value) => ({ value, label: t(`followUps.views.${value}`) }))}
              value={view}
              onChange={setView}
            />
          </View>
        )}
        <FollowUpList
          key={view}
          groups={followUps[view]}
          emptyState={
            <EmptyState
              icon="calendar-outline"
              title={t('followUps.empty.title')}
              message={t('followUps.empty.message')}
              action={{ variant: 'tonal', ...emptyAction }}
            />
          }
        />
      </View>
    </StackScreen>
  );
}

const styles = StyleSheet.create({
  content: { ...readableWidth, flex: 1 },
  views: { paddingHorizontal: spacing.lg },
});
