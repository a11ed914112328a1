// The follow-ups of every visit, regrouped as records change and time passes.
import { useMemo } from 'react';

import { type FollowUpViews, groupFollowUps } from '@/models/followUps';

import { useNow } from './useNow';
import { useSessionState } from './useSession';

/** Outside a family both views are the same. */
export function useFollowUps(): FollowUpViews {
  const summaries = useSessionState((state) => state.summaries);
  const user = useSessionState((state) => state.user);
  const now = useNow();

  return useMemo(() => {
    const everyone = groupFollowUps(summaries, now);
    return { everyone, mine: user.familyId ? groupFollowUps(summaries, now, user) : everyone };
  }, [summaries, user, now]);
}
