import type { EpochMs } from '@liftgate/domain/time';
import { z } from 'zod';

import type { KeyValueStorage } from '../key-value-storage';
import { createStoredFormat, type StorageMigration } from '../stored-format';

const STORAGE_KEY = 'chatOutbox';

export interface QueuedMessage {
  id: string;
  rideId: string;
  body: string;
  queuedAt: EpochMs;
  hasFailed: boolean;
}

const storedMessagesSchema = z.array(
  z.object({
    id: z.string(),
    rideId: z.string(),
    body: z.string(),
    queuedAt: z.number(),
    hasFailed: z.boolean(),
  }),
);

const OUTBOX_MIGRATIONS: StorageMigration[] = [];

const outboxFormat = createStoredFormat(storedMessagesSchema, OUTBOX_MIGRATIONS);

export interface ChatOutbox {
  /** Oldest first. The array is replaced on each change. */
  getMessages(): QueuedMessage[];
  subscribe(listener: () => void): () => void;
  /** Restores the stored messages and starts sending. Returns the function that stops it. */
  start(): () => void;
  /** Queues `message` last. A failed message is retried by adding it again. */
  addMessage(message: Omit<QueuedMessage, 'hasFailed'>): void;
  removeMessage(id: string): void;
}

/**
 * Sends one message at a time, so they arrive in order. `deliverMessage` stays pending while the
 * phone is offline, and rejects only when the message was refused.
 *
 * Messages have their own storage key, written on each change: the query cache is saved late and
 * can be discarded, and these exist nowhere else.
 */
export function createChatOutbox(
  storage: KeyValueStorage,
  deliverMessage: (message: QueuedMessage) => Promise<void>,
): ChatOutbox {
  const listeners = new Set<() => void>();
  let messages: QueuedMessage[] = [];
  let restoration: Promise<void> | null = null;
  let isRestored = false;
  let isStarted = false;
  let isSending = false;

  function setMessages(newMessages: QueuedMessage[]) {
    messages = newMessages;
    listeners.forEach((listener) => listener());
    if (!isRestored) return;

    storage
      .setItem(STORAGE_KEY, outboxFormat.serializeValue(messages))
      .catch((error: unknown) => console.error('Saving the chat outbox failed.', error));
    void sendNextMessage();
  }

  const listOtherMessages = (id: string) => messages.filter((message) => message.id !== id);

  async function sendNextMessage() {
    const message = messages.find(({ hasFailed }) => !hasFailed);
    if (!message || isSending || !isStarted) return;

    isSending = true;
    const isDelivered = await deliverMessage(message).then(
      () => true,
      () => false,
    );
    isSending = false;
    setMessages(
      isDelivered
        ? listOtherMessages(message.id)
        : messages.map((queued) => (queued === message ? { ...queued, hasFailed: true } : queued)),
    );
  }

  async function restoreMessages() {
    let storedMessages: QueuedMessage[] = [];
    try {
      const text = await storage.getItem(STORAGE_KEY);
      if (text !== null) storedMessages = outboxFormat.parseValue(text);
    } catch (error) {
      console.error('Reading the chat outbox failed.', error);
    }
    isRestored = true;
    if (storedMessages.length + messages.length > 0) setMessages([...storedMessages, ...messages]);
  }

  return {
    getMessages: () => messages,
    subscribe(listener) {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
    start() {
      isStarted = true;
      restoration ??= restoreMessages();
      void restoration.then(sendNextMessage);
      return () => {
        isStarted = false;
      };
    },
    addMessage: (message) =>
      setMessages([...listOtherMessages(message.id), { ...message, hasFailed: false }]),
    removeMessage: (id) => setMessages(listOtherMessages(id)),
  };
}
