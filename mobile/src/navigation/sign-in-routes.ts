import type { ScreenDefinition } from './types';

export type SignInParams = {
  SignIn: undefined;
  SignInCode: { email: string };
};

export const signInScreens: ScreenDefinition[] = [
  { name: 'SignIn', getComponent: () => require('../screens/sign-in/sign-in-screen').SignInScreen },
  {
    name: 'SignInCode',
    getComponent: () => require('../screens/sign-in/sign-in-code-screen').SignInCodeScreen,
  },
];
