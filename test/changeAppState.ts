import { act } from '@testing-library/react-native';
import { AppState, type AppStateStatus } from 'react-native';

/** Calls the listeners that are subscribed to React Native's mocked AppState. */
export function changeAppState(appState: AppStateStatus) {
  const { calls, results } = jest.mocked(AppState.addEventListener).mock;
  const activeCalls = calls.filter((_, index) => !results[index]?.value.remove.mock.calls.length);
  return act(() => activeCalls.forEach(([, listener]) => listener(appState)));
}
