// The current time, from one timer that all components share.
import { useSyncExternalStore } from 'react';
import { AppState, type NativeEventSubscription } from 'react-native';

import { clearDateTimeFormats } from '@/i18n/dateTimeFormats';

const MINUTE_MS = 60_000;

const listeners = new Set<() => void>();
let now = new Date();
let timer: ReturnType<typeof setTimeout> | undefined;
let appStateSubscription: NativeEventSubscription | undefined;

function getSnapshot(): Date {
  if (Math.floor(Date.now() / MINUTE_MS) !== Math.floor(now.getTime() / MINUTE_MS)) {
    now = new Date();
  }
  return now;
}

function scheduleTick(): void {
  clearTimeout(timer);
  timer = setTimeout(emitTick, MINUTE_MS - (Date.now() % MINUTE_MS));
}

function emitTick(): void {
  now = new Date();
  scheduleTick();
  listeners.forEach((listener) => listener());
}

function startTimer(): void {
  scheduleTick();
  appStateSubscription = AppState.addEventListener('change', (state) => {
    if (state === 'active') {
      // The time zone, locale or clock setting may have changed in the background.
      clearDateTimeFormats();
      emitTick();
    }
  });
}

function stopTimer(): void {
  clearTimeout(timer);
  appStateSubscription?.remove();
}

function addListener(listener: () => void): () => void {
  if (listeners.size === 0) {
    startTimer();
  }
  listeners.add(listener);
  return () => {
    listeners.delete(listener);
    if (listeners.size === 0) {
      stopTimer();
    }
  };
}

/** Returns a Date that changes at the start of each minute and when the app enters the foreground. */
export function useNow(): Date {
  return useSyncExternalStore(addListener, getSnapshot);
}
