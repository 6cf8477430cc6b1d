import { FlashList } from '@shopify/flash-list';
import { act, screen, userEvent } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import { createFirestoreError } from '../../../tests/memory-store';
import { renderScreen, type TestAppOptions } from '../../../tests/render-screen';
import { createMatchedRide, createRide, NOW_MS, RIDER_ID } from '../../../tests/sample-documents';
import { createMessage } from '../../../tests/sample-messages';
import { createMemoryStorage } from '../../../tests/test-services';
import { ChatScreen } from './chat-screen';

async function renderChat({ documents, ...options }: TestAppOptions = {}) {
  const notifyMessage = jest.fn();
  const view = await renderScreen(ChatScreen, {
    params: { rideId: 'ride-1' },
    documents: { rides: [createMatchedRide()], ...documents },
    api: { 'chat.notifyMessage': notifyMessage },
    ...options,
  });
  const { setDocument } = view.services.store;
  const listWrittenBodies = () => setDocument.mock.calls.map(([, , message]) => message.body);
  return { ...view, notifyMessage, setDocument, listWrittenBodies };
}

const getInput = () => screen.getByLabelText('Message Jonas');
const pressButton = (name: string | RegExp) =>
  userEvent.press(screen.getByRole('button', { name }));
const createPendingWrite = () => new Promise(() => {});

async function sendMessage(body: string) {
  await userEvent.paste(getInput(), body);
  await pressButton('Send');
}

describe('reading', () => {
  test('lists this ride’s messages oldest first, with their senders and times', async () => {
    const messages = [
      createMessage({ id: 'second', senderId: RIDER_ID, body: 'Great', sentAt: NOW_MS }),
      createMessage({ id: 'first' }),
      createMessage({ id: 'other', rideId: 'ride-2' }),
    ];

    await renderChat({ documents: { messages } });

    // FlashList positions its cells absolutely, so the tree's order is not the visible one.
    expect(screen.UNSAFE_getByType(FlashList).props.data).toMatchObject([
      { id: 'first' },
      { id: 'second' },
    ]);
    expect(screen.getByLabelText('Jonas, 06:59: Leaving the house now.')).toBeOnTheScreen();
    expect(screen.getByLabelText('You, 07:00: Great')).toBeOnTheScreen();
  });

  test('announces only a message that arrives while the chat is open', async () => {
    const announceMessage = jest.mocked(AccessibilityInfo.announceForAccessibility).mockClear();
    const { putDocuments } = await renderChat({ documents: { messages: [createMessage()] } });

    await putDocuments({
      messages: [createMessage({ id: 'new', body: 'Here', sentAt: NOW_MS + 1 })],
    });

    expect(announceMessage.mock.calls).toEqual([['Jonas, 07:00: Here']]);
  });

  test('says who can read an empty chat', async () => {
    await renderChat();

    expect(screen.getByText('Only you and Jonas can read this chat.')).toBeOnTheScreen();
  });

  test('offers a retry when the messages fail to load', async () => {
    await renderChat({ failures: { messages: createFirestoreError('internal') } });

    expect(screen.getByRole('button', { name: 'Try again' })).toBeOnTheScreen();
  });

  test('has no composer before the ride has a driver', async () => {
    await renderChat({ documents: { rides: [createRide()] } });

    expect(screen.getByText('No driver yet')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Send' })).toBeNull();
  });

  test('becomes read-only at the closing time', async () => {
    const rides = [createMatchedRide({ status: 'completed', chatClosesAt: NOW_MS + 1 })];
    const { setNow } = await renderChat({ documents: { rides, messages: [createMessage()] } });
    expect(getInput()).toBeOnTheScreen();

    await setNow(NOW_MS + 1);

    expect(screen.queryByLabelText('Message Jonas')).toBeNull();
    expect(screen.getByText('Leaving the house now.')).toBeOnTheScreen();
  });
});

describe('sending', () => {
  test('writes the trimmed message, clears the field and notifies the recipient', async () => {
    const { setDocument, notifyMessage } = await renderChat();

    await sendMessage('  Coming out \n');

    expect(await screen.findByLabelText('You, 07:00: Coming out')).toBeOnTheScreen();
    expect(getInput()).toHaveDisplayValue('');
    expect(notifyMessage).toHaveBeenCalledWith({ messageId: setDocument.mock.calls[0][1] });
  });

  test('sends a quick reply in one tap', async () => {
    const { listWrittenBodies } = await renderChat();

    await pressButton('Send “I’m outside”');

    expect(listWrittenBodies()).toEqual(['I’m outside']);
  });

  test('leaves the name out of the placeholder when the text size is large', async () => {
    const { services } = await renderChat();

    await act(async () => services.textSize.setFontScale(2));

    expect(getInput()).toHaveProp('placeholder', 'Message');
  });

  test('cannot send a blank message', async () => {
    await renderChat();

    await userEvent.paste(getInput(), ' \n ');

    expect(screen.getByRole('button', { name: 'Send' })).toBeDisabled();
  });

  test('keeps a message of 1,001 characters in the field and names the limit', async () => {
    await renderChat();

    await userEvent.paste(getInput(), 'a'.repeat(1001));

    expect(screen.getByRole('button', { name: 'Send' })).toBeDisabled();
    expect(screen.getByRole('alert')).toHaveTextContent(/up to 1,000 characters/);
  });
});

describe('the outbox', () => {
  async function queueOfflineAndQuit(bodies: string[]) {
    const storage = createMemoryStorage();
    const { setDocument } = await renderChat({ isOnline: false, services: { storage } });
    setDocument.mockImplementation(createPendingWrite);
    for (const body of bodies) await sendMessage(body);
    await screen.unmountAsync();
    return { storage, firstMessageId: setDocument.mock.calls[0][1] };
  }

  test('shows a message written offline as waiting', async () => {
    const { setDocument } = await renderChat({ isOnline: false });
    setDocument.mockImplementation(createPendingWrite);

    await sendMessage('Coming out');

    expect(screen.getByLabelText('You, Waiting to send: Coming out')).toBeOnTheScreen();
  });

  test('holds a message until the one before it is acknowledged', async () => {
    const { setDocument, listWrittenBodies } = await renderChat();
    let acknowledgeWrite;
    setDocument.mockImplementationOnce(
      () => new Promise((resolve) => (acknowledgeWrite = resolve)),
    );
    await sendMessage('First');
    await sendMessage('Second');
    expect(listWrittenBodies()).toEqual(['First']);

    await act(async () => acknowledgeWrite());

    expect(listWrittenBodies()).toEqual(['First', 'Second']);
  });

  test('sends stored messages after a restart, in order and under their first ids', async () => {
    const { storage, firstMessageId } = await queueOfflineAndQuit(['First', 'Second']);

    const { setDocument, listWrittenBodies } = await renderChat({ services: { storage } });

    expect(listWrittenBodies()).toEqual(['First', 'Second']);
    expect(setDocument.mock.calls[0][1]).toBe(firstMessageId);
  });

  test('treats a refused write as sent when the message already exists', async () => {
    const { setDocument, services } = await renderChat();
    setDocument.mockImplementationOnce(async (_collection, id, { body }) => {
      services.store.putDocuments({ messages: [createMessage({ id, body, senderId: RIDER_ID })] });
      throw createFirestoreError('permission-denied');
    });

    await sendMessage('Coming out');

    expect(await screen.findByLabelText('You, 06:59: Coming out')).toBeOnTheScreen();
    expect(screen.getAllByText('Coming out')).toHaveLength(1);
  });

  describe('after a refusal', () => {
    async function renderRefusedMessage() {
      const view = await renderChat();
      view.setDocument.mockRejectedValueOnce(createFirestoreError('permission-denied'));
      await sendMessage('Refused');
      await screen.findByRole('button', { name: /Not sent/ });
      return view;
    }

    test('later messages are still sent', async () => {
      await renderRefusedMessage();

      await sendMessage('Later');

      expect(await screen.findByLabelText('You, 07:00: Later')).toBeOnTheScreen();
    });

    test('the message can be sent again', async () => {
      await renderRefusedMessage();

      await pressButton(/Not sent/);
      await pressButton('Try again');

      expect(await screen.findByLabelText('You, 07:00: Refused')).toBeOnTheScreen();
    });

    test('the message can be deleted', async () => {
      await renderRefusedMessage();

      await pressButton(/Not sent/);
      await pressButton('Delete it');

      expect(screen.queryByText('Refused')).toBeNull();
    });
  });
});
