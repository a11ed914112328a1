// The last known notification permissions, which screens and the reconciler both observe.
import { createStore, type StoreApi } from 'zustand/vanilla';
import { shallow } from 'zustand/vanilla/shallow';

import type { NotificationPermission, Notifier } from '@/services/Notifier';

export interface PermissionState {
  /** Null until it is first read. */
  permission: NotificationPermission | null;
  hasExactAlarmPermission: boolean;
}

const storesByNotifier = new WeakMap<Notifier, StoreApi<PermissionState>>();

export function getPermissionStore(notifier: Notifier): StoreApi<PermissionState> {
  let store = storesByNotifier.get(notifier);
  if (!store) {
    store = createStore<PermissionState>(() => ({
      permission: null,
      hasExactAlarmPermission: true,
    }));
    storesByNotifier.set(notifier, store);
  }
  return store;
}

/** Reads both permissions from the system. Subscribers are notified only of a change. */
export async function refreshPermissions(notifier: Notifier): Promise<PermissionState> {
  const [permission, hasExactAlarmPermission] = await Promise.all([
    notifier.getPermission(),
    notifier.hasExactAlarmPermission(),
  ]);
  const state = { permission, hasExactAlarmPermission };
  const store = getPermissionStore(notifier);
  if (!shallow(store.getState(), state)) {
    store.setState(state);
  }
  return state;
}
