import { ChatScreen } from '../screens/chat/chat-screen';
import type { ScreenDefinition } from './types';

export type ChatParams = {
  Chat: { rideId: string };
};

export const chatScreens: ScreenDefinition[] = [
  { name: 'Chat', getComponent: () => ChatScreen, path: 'rides/:rideId/chat' },
];
