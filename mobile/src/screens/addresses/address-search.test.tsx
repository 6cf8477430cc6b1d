import { act, screen, waitFor } from '@testing-library/react-native';

import {
  AIRPORT,
  APPLICANT_DOCUMENTS,
  createSuggestion,
  HOUSE,
  openPicker,
  PAN_CENTER,
  panMap,
  pressButton,
  typeQuery,
} from '../../../tests/address-picker-actions';
import { createRefusal } from '../../../tests/test-api';

describe('search', () => {
  test('returns a result that shows its locality and distance', async () => {
    const { onPick } = await openPicker();

    await typeQuery('airport');
    await pressButton('Flughafen Trollenhagen, Broda, 7.9 km');

    expect(onPick.mock.calls).toEqual([[AIRPORT]]);
  });

  test('puts the distance after the locality when the text size is large', async () => {
    const { services } = await openPicker();
    await act(async () => services.textSize.setFontScale(2));

    await typeQuery('airport');

    expect(await screen.findByText('Broda · 7.9 km')).toBeOnTheScreen();
  });

  test('keeps the calling form mounted', async () => {
    const { noteInput } = await openPicker();

    await pressButton(/^Albert-Einstein-Gymnasium/);

    expect(screen.getByTestId('note') === noteInput).toBe(true);
  });

  test('works without an approved membership', async () => {
    const { onPick } = await openPicker({ purpose: 'gate', documents: APPLICANT_DOCUMENTS });

    await typeQuery('airport');
    await pressButton('Flughafen Trollenhagen, Broda');

    expect(onPick).toHaveBeenCalledWith(AIRPORT);
  });

  test('keeps newer results when an older response arrives late', async () => {
    let resolveSlowSearch;
    const slowResponse = new Promise((resolve) => (resolveSlowSearch = resolve));
    const searchAddresses = jest.fn(({ query }) =>
      query === 'ring' ? slowResponse : [createSuggestion(AIRPORT)],
    );
    await openPicker({ api: { 'addresses.searchAddresses': searchAddresses } });
    await typeQuery('ring');
    await waitFor(() => expect(searchAddresses).toHaveBeenCalled());
    await typeQuery('airport');
    await screen.findByText(AIRPORT.address);

    await act(async () => resolveSlowSearch([createSuggestion(HOUSE)]));

    expect(screen.getByText(AIRPORT.address)).toBeOnTheScreen();
    expect(screen.queryByText(HOUSE.address)).toBeNull();
  });

  test('names the covered area and offers the map when nothing matches', async () => {
    await openPicker({ api: { 'addresses.searchAddresses': () => [] } });

    await typeQuery('xyzzy');

    expect(await screen.findByText(/^We cover Neubrandenburg/)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Choose on map' })).toBeOnTheScreen();
  });

  test('retries a failed search', async () => {
    const searchAddresses = jest
      .fn()
      .mockRejectedValueOnce(createRefusal('internal'))
      .mockResolvedValue([createSuggestion(AIRPORT)]);
    await openPicker({ api: { 'addresses.searchAddresses': searchAddresses } });
    await typeQuery('airport');

    await pressButton('Try again');

    expect(await screen.findByText(AIRPORT.address)).toBeOnTheScreen();
  });

  test('drops the previous results for a new query while offline', async () => {
    const { setOnline } = await openPicker();
    await typeQuery('airport');
    await screen.findByText(AIRPORT.address);
    await setOnline(false);

    await typeQuery('school');

    expect(await screen.findByText('You’re offline')).toBeOnTheScreen();
  });

  test('explains a query that is too long', async () => {
    await openPicker();

    await typeQuery('a'.repeat(201));

    expect(screen.getByText(/too long/)).toBeOnTheScreen();
  });

  test('has the user position a house number that the map lacks', async () => {
    const suggestion = createSuggestion(HOUSE, { isApproximate: true });
    const { onPick } = await openPicker({
      api: { 'addresses.searchAddresses': () => [suggestion] },
    });
    await typeQuery('ringstr 4');
    await pressButton(/^Ringstraße 4/);

    await panMap(PAN_CENTER);
    await pressButton('Confirm destination');

    expect(onPick).toHaveBeenCalledWith({ address: HOUSE.address, ...PAN_CENTER });
  });
});
