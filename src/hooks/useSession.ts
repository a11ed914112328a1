// Gives components the signed-in user's session and its state.
import { createContext, use } from 'react';
import { useStore } from 'zustand';

import type { Session, SessionState } from '@/store/session';

export const SessionContext = createContext<Session | null>(null);

/** The first argument of every store action. */
export function useSession(): Session {
  const session = use(SessionContext);
  if (!session) {
    throw new Error('useSession was called while no user is signed in.');
  }
  return session;
}

export function useSessionState<Value>(selector: (state: SessionState) => Value): Value {
  return useStore(useSession().store, selector);
}
