import { act, renderHook } from '@testing-library/react-native';
import { AppState } from 'react-native';

import { useNow } from './useNow';

beforeEach(() => {
  jest.useFakeTimers({ now: new Date(2027, 0, 8, 23, 59, 40) });
});

it('updates at the start of the next minute', async () => {
  const { result } = await renderHook(useNow);

  await act(() => jest.advanceTimersByTime(20_000));

  expect(result.current).toEqual(new Date(2027, 0, 9));
});

it('updates when the app enters the foreground', async () => {
  const { result } = await renderHook(useNow);
  const handleStateChange = jest.mocked(AppState.addEventListener).mock.lastCall?.[1];
  jest.setSystemTime(new Date(2027, 0, 12));

  await act(() => handleStateChange?.('active'));

  expect(result.current).toEqual(new Date(2027, 0, 12));
});

it('shares one subscription between components', async () => {
  await renderHook(() => [useNow(), useNow()]);

  expect(AppState.addEventListener).toHaveBeenCalledTimes(1);
});
