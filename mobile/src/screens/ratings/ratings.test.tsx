import { RATING_WINDOW_MS } from '@liftgate/domain/rating-rules';
import { screen, userEvent } from '@testing-library/react-native';

import { renderScreen } from '../../../tests/render-screen';
import { NOW_MS, RIDER_ID } from '../../../tests/sample-documents';
import { createCompletedRide, createPayment, createRating } from '../../../tests/sample-payments';
import { RatingPrompt } from '../../components/ratings/rating-prompt';
import { KarmaScreen } from '../karma/karma-screen';
import { RateScreen } from './rate-screen';

const QUESTION = 'How was your ride with Jonas?';
const getSendButton = () => screen.getByRole('button', { name: 'Send rating · +2 karma' });

describe('Rate', () => {
  async function renderRate({ stars, documents = {}, rateRide = jest.fn() } = {}) {
    const view = await renderScreen(RateScreen, {
      params: { rideId: 'ride-1', stars },
      documents: { rides: [createCompletedRide()], transactions: [createPayment()], ...documents },
      api: { 'ratings.rateRide': rateRide },
    });
    return { ...view, rateRide };
  }

  async function sendComment(comment: string) {
    await userEvent.paste(await screen.findByLabelText('Comment (optional)'), comment);
    await userEvent.press(getSendButton());
  }

  test('sends the stars and the trimmed comment, then closes', async () => {
    const { rateRide, goBack } = await renderRate();

    await userEvent.press(await screen.findByRole('radio', { name: '4 stars' }));
    await sendComment(' Right on time. ');

    expect(rateRide).toHaveBeenCalledWith({
      rideId: 'ride-1',
      stars: 4,
      comment: 'Right on time.',
    });
    expect(goBack).toHaveBeenCalled();
  });

  test('cannot be sent without stars', async () => {
    await renderRate();
    await screen.findByText(QUESTION);

    expect(getSendButton()).toBeDisabled();
  });

  test('refuses a comment of 501 characters', async () => {
    const { rateRide } = await renderRate({ stars: 5 });

    await sendComment('a'.repeat(501));

    expect(screen.getByRole('alert')).toHaveTextContent(/too long/);
    expect(rateRide).not.toHaveBeenCalled();
  });

  test('keeps the comment when sending fails', async () => {
    await renderRate({ stars: 5, rateRide: jest.fn().mockRejectedValue(new Error('Timeout')) });

    await sendComment('Lovely');

    expect(await screen.findByRole('alert')).toBeOnTheScreen();
    expect(screen.getByLabelText('Comment (optional)')).toHaveDisplayValue('Lovely');
  });

  test('shows what the ride cost and saved', async () => {
    await renderRate();

    expect(await screen.findByText('€3.90 paid')).toBeOnTheScreen();
    expect(screen.getByText('Saved €8.55')).toBeOnTheScreen();
  });

  test('shows the rating that was already sent', async () => {
    await renderRate({ documents: { ratings: [createRating()] } });

    expect(await screen.findByText('You rated Jonas')).toBeOnTheScreen();
  });

  test('says that rating has closed after 7 days', async () => {
    const ride = createCompletedRide({ endedAt: NOW_MS - RATING_WINDOW_MS - 1 });

    await renderRate({ documents: { rides: [ride] } });

    expect(await screen.findByText('Rating has closed')).toBeOnTheScreen();
  });
});

describe('the prompt on Home', () => {
  async function renderPrompt() {
    const view = await renderScreen(RatingPrompt, {
      documents: { rides: [createCompletedRide()] },
    });
    await screen.findByText(QUESTION);
    return view;
  }

  test('opens Rate with the pressed star chosen', async () => {
    const { navigate } = await renderPrompt();

    await userEvent.press(screen.getByRole('radio', { name: '5 stars' }));

    expect(navigate).toHaveBeenCalledWith('Rate', { rideId: 'ride-1', stars: 5 });
  });

  test('disappears once the ride is rated', async () => {
    const { putDocuments } = await renderPrompt();

    await putDocuments({ ratings: [createRating()] });

    expect(screen.queryByText(QUESTION)).toBeNull();
  });

  test('disappears when the rating window closes', async () => {
    const { setNow } = await renderPrompt();

    await setNow(NOW_MS + RATING_WINDOW_MS);

    expect(screen.queryByText(QUESTION)).toBeNull();
  });
});

describe('Karma', () => {
  test('an event opens its ride', async () => {
    const event = { id: 'event-1', userId: RIDER_ID, rideId: 'ride-1', at: NOW_MS };
    const { navigate } = await renderScreen(KarmaScreen, {
      documents: { karmaEvents: [{ ...event, reason: 'fiveStar', points: 3 }] },
    });

    await userEvent.press(
      await screen.findByRole('button', { name: 'You got five stars, Today, 07:00, +3' }),
    );

    expect(navigate).toHaveBeenCalledWith('RideDetail', { rideId: 'ride-1' });
  });

  test('says that the total failed to load', async () => {
    await renderScreen(KarmaScreen, { failures: { users: new Error('Timeout') } });

    expect(await screen.findByText('Your total didn’t load.')).toBeOnTheScreen();
  });

  test('omits a total that is not cached while offline', async () => {
    await renderScreen(KarmaScreen, { isOnline: false, failures: { users: 'pending' } });

    expect(screen.getByText('per drive')).toBeOnTheScreen();
    expect(screen.queryByText('points for being a good neighbour')).toBeNull();
  });

  test('has an empty state', async () => {
    await renderScreen(KarmaScreen);

    expect(await screen.findByText('No karma yet')).toBeOnTheScreen();
  });
});
