// The follow-ups of every visit, regrouped as records change and time passes.
import { useMemo } from 'react';

import { buildFollowUpViews, type FollowUpViews } from '@/models/followUps';

import { useNow } from './useNow';
import { useSessionState } from './useSession';

export function useFollowUps(): FollowUpViews {
  const summaries = useSessionState((state) => state.summaries);
  const user = useSessionState((state) => state.user);
  const now = useNow();

  return useMemo(() => buildFollowUpViews(summaries, now, user), [summaries, now, user]);
}
