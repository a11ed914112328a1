// Reloads the app after the device's time zone changes. Hermes caches the offset for Date and React
// Native never resets it, so Date would disagree with Intl and the date pickers about the day.
import { useFocusEffect } from '@react-navigation/native';
import { reloadAppAsync } from 'expo';
import { getCalendars } from 'expo-localization';
import { AppState } from 'react-native';

const launchTimeZone = getCalendars()[0].timeZone;

function reloadIfTimeZoneChanged(): void {
  if (getCalendars()[0].timeZone !== launchTimeZone) {
    void reloadAppAsync('The time zone changed.');
  }
}

function watchTimeZone(): () => void {
  reloadIfTimeZoneChanged();
  const subscription = AppState.addEventListener('change', (appState) => {
    if (appState === 'active') {
      reloadIfTimeZoneChanged();
    }
  });
  return () => subscription.remove();
}

/** Reloads only while the calling screen is focused, so call it where nothing is being edited. */
export function useTimeZoneReload(): void {
  useFocusEffect(watchTimeZone);
}
