import { fireEvent, screen } from '@testing-library/react-native';

import { getShortAddress } from '@/models/address';
import { buildVisit } from '@test/factories';
import { receiveChanges, renderSignedInApp } from '@test/renderApp';
import { setWindowSize } from '@test/setWindowSize';

// A card calls getShortAddress once per render, so the calls identify the cards that rendered.
jest.mock('@/models/address', () => ({
  getShortAddress: jest.fn(jest.requireActual('@/models/address').getShortAddress),
}));
const cardRenderSpy = jest.mocked(getShortAddress);

function buildVisits(visitCount: number) {
  return Array.from({ length: visitCount }, (_, index) =>
    buildVisit({ name: `Visit ${index}`, address: `${index} Mill Lane` }),
  );
}

beforeEach(() => setWindowSize({ width: 820 }));

it('mounts only the visible cards at 3,000 visits', async () => {
  await renderSignedInApp({ visits: buildVisits(3_000) });

  // Each column shows nine rows, and FlashList keeps a few more ready.
  const cardCount = screen.getAllByText(/Mill Lane/).length;
  expect(cardCount).toBeGreaterThanOrEqual(18);
  expect(cardCount).toBeLessThanOrEqual(32);
});

it('re-renders only the two cards of a visit that is starred', async () => {
  await renderSignedInApp({ visits: buildVisits(5) });
  cardRenderSpy.mockClear();

  await fireEvent.press(screen.getAllByRole('checkbox', { name: 'Favourite: Visit 2' })[0]!);

  expect(cardRenderSpy.mock.calls).toEqual([['2 Mill Lane'], ['2 Mill Lane']]);
});

it('re-renders no card after a sync without changes', async () => {
  const app = await renderSignedInApp({ visits: buildVisits(5) });
  cardRenderSpy.mockClear();

  await receiveChanges(app, {});

  expect(cardRenderSpy).not.toHaveBeenCalled();
});
