// Decides when a Dashboard column returns to its first row.
import { useFocusEffect, useScrollToTop } from '@react-navigation/native';
import type { FlashListRef } from '@shopify/flash-list';
import { type RefObject, useCallback, useEffect, useRef } from 'react';

import { useSession, useSessionState } from '@/hooks/useSession';
import type { SortOrder } from '@/models/filter';
import type { VisitSummary } from '@/models/visitSummary';

/** Returns the ref for the column's list. A sync never scrolls a list that is on screen. */
export function useColumnScroll(
  sortOrder: SortOrder,
): RefObject<FlashListRef<VisitSummary> | null> {
  const { store } = useSession();
  const filter = useSessionState((state) => state.filter);
  const listRef = useRef<FlashListRef<VisitSummary>>(null);
  const newestIdAtBlurRef = useRef<string>(undefined);

  // A press on the tab that is already selected.
  useScrollToTop(listRef);

  useEffect(() => {
    listRef.current?.scrollToTop();
  }, [filter, sortOrder]);

  // A visit that became the newest while another screen was open, such as its editor.
  useFocusEffect(
    useCallback(() => {
      const getNewestId = (): string | undefined => store.getState().summaries[0]?.visit.id;
      if (sortOrder === 'newest' && getNewestId() !== newestIdAtBlurRef.current) {
        listRef.current?.scrollToTop();
      }
      return () => {
        newestIdAtBlurRef.current = getNewestId();
      };
    }, [sortOrder, store]),
  );

  return listRef;
}
