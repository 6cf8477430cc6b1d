import type { ScreenDefinition } from './types';

export type ChatParams = {
  Chat: { rideId: string };
};

export const chatScreens: ScreenDefinition[] = [
  {
    name: 'Chat',
    getComponent: () => require('../screens/chat/chat-screen').ChatScreen,
    path: 'rides/:rideId/chat',
  },
];
