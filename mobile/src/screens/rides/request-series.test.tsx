import { createDefaultPricing, createQuote } from '@liftgate/domain/fare';
import { screen } from '@testing-library/react-native';

import { renderScreen } from '../../../tests/render-screen';
import { createRide } from '../../../tests/sample-documents';
import { createSeries } from '../../../tests/sample-series';
import { pickTime, pressButton, pressTab, toggleWeekday } from '../../../tests/user-actions';
import { RequestRideScreen } from './request-ride-screen';

const ROUTE = { distanceKm: 5, durationMin: 7, polyline: createRide().polyline };

async function renderRequest(pattern) {
  const operation = jest.fn();
  const view = await renderScreen(RequestRideScreen, {
    params: { destination: createSeries().destination },
    api: {
      'payments.getPaymentMode': () => 'direct',
      'rides.getQuote': ({ seats }) => createQuote(ROUTE, seats, createDefaultPricing('EUR')),
      'series.createSeries': operation,
    },
  });
  await screen.findByText('€3.10');
  await pressTab(pattern);
  return { ...view, operation };
}

test('shows no repeat fields for one ride', async () => {
  await renderRequest('Once');

  expect(screen.queryByText('Until')).toBeNull();
});

test('previews the first dates of the chosen weekdays', async () => {
  await renderRequest('Weekly');

  await toggleWeekday('Monday');

  expect(screen.getByText(/^Thu,? 14 Jan · Mon,? 18 Jan · Thu,? 21 Jan …$/)).toBeVisible();
});

test('requires a weekday when none is chosen', async () => {
  await renderRequest('Weekly');

  await toggleWeekday('Thursday');

  expect(screen.getByText('Choose at least one day.')).toBeVisible();
  expect(screen.getByRole('button', { name: 'Ask my neighbours' })).toBeDisabled();
});

test('creates a daily series and opens it', async () => {
  const { operation, navigate } = await renderRequest('Daily');
  await pickTime(/^Starting/, '2027-01-15T07:40');
  await pickTime(/^Until/, '2027-03-01T12:00');

  await pressButton('Ask my neighbours');

  const [input] = operation.mock.calls[0];
  expect(input).toMatchObject({
    pattern: 'daily',
    timeOfDay: '07:40',
    startDate: '2027-01-15',
    endDate: '2027-03-01',
  });
  expect(navigate).toHaveBeenCalledWith('SeriesDetail', { seriesId: input.seriesId });
});
