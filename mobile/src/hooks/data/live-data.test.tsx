import { act, screen, userEvent } from '@testing-library/react-native';
import { Text } from 'react-native';

import { createFirestoreError } from '../../../tests/memory-store';
import { renderScreen } from '../../../tests/render-screen';
import { createRide, RIDER_ID } from '../../../tests/sample-documents';
import { Button } from '../../components/shared/button';
import { useLiveDocument } from './use-live-document';
import { usePagedQuery } from './use-paged-query';

function RideStatus() {
  const { data, error, refetch } = useLiveDocument('rides', 'ride-1');
  if (error) return <Button label="Retry" onPress={refetch} />;
  return <Text>{data === null ? 'unreadable' : (data?.status ?? 'loading')}</Text>;
}

function RideIds({ limit = 2 }) {
  const { data, hasMore, loadMore } = usePagedQuery({
    collection: 'rides',
    where: [['riderId', '==', RIDER_ID]],
    orderBy: [['scheduledAt', 'desc']],
    limit,
  });
  return (
    <>
      <Text>{data?.map((ride) => ride.id).join('')}</Text>
      {hasMore && <Button label="More" onPress={loadMore} />}
    </>
  );
}

describe('useLiveDocument', () => {
  const documents = { rides: [createRide()] };

  test('follows changes to the document', async () => {
    const { putDocuments } = await renderScreen(RideStatus, { documents });

    await putDocuments({ rides: [createRide({ status: 'matched' })] });

    expect(screen.getByText('matched')).toBeOnTheScreen();
  });

  test('shares one listener between components, and ends it with the last', async () => {
    const { services } = await renderScreen(() => [<RideStatus key={1} />, <RideStatus key={2} />]);
    expect(services.store.getListenerCount('rides')).toBe(1);

    await screen.unmountAsync();

    expect(services.store.getListenerCount('rides')).toBe(0);
  });

  test('drops the cached document when the rules deny it', async () => {
    const { services } = await renderScreen(RideStatus, { documents });

    await act(async () =>
      services.store.setFailure('rides', createFirestoreError('permission-denied')),
    );

    expect(screen.getByText('unreadable')).toBeOnTheScreen();
  });

  test('starts a failed listener again on refetch', async () => {
    const { services } = await renderScreen(RideStatus, {
      documents,
      failures: { rides: createFirestoreError('internal') },
    });
    services.store.setFailure('rides', null);

    await userEvent.press(screen.getByRole('button', { name: 'Retry' }));

    expect(screen.getByText('open')).toBeOnTheScreen();
  });
});

describe('usePagedQuery', () => {
  const rides = ['c', 'b', 'a'].map((id, index) => createRide({ id, scheduledAt: index }));

  test('loads further pages until the list ends', async () => {
    await renderScreen(RideIds, { documents: { rides } });
    expect(screen.getByText('ab')).toBeOnTheScreen();

    await userEvent.press(screen.getByRole('button', { name: 'More' }));

    expect(screen.getByText('abc')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'More' })).toBeNull();
  });

  test('ends the list at Firestore’s maximum limit of 10,000', async () => {
    const manyRides = Array.from({ length: 10_001 }, (_, index) => ({
      ...rides[0],
      id: `${index}`,
    }));
    await renderScreen(() => <RideIds limit={6000} />, { documents: { rides: manyRides } });

    await userEvent.press(screen.getByRole('button', { name: 'More' }));

    expect(screen.getByText(/99989999$/)).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'More' })).toBeNull();
  });

  test('keeps the loaded documents while the next page is pending', async () => {
    const { services } = await renderScreen(RideIds, { documents: { rides } });
    services.store.setFailure('rides', 'pending');

    await userEvent.press(screen.getByRole('button', { name: 'More' }));

    expect(screen.getByText('ab')).toBeOnTheScreen();
  });
});
