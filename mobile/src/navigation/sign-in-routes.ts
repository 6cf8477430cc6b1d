import { SignInCodeScreen } from '../screens/sign-in/sign-in-code-screen';
import { SignInScreen } from '../screens/sign-in/sign-in-screen';
import type { ScreenDefinition } from './types';

export type SignInParams = {
  SignIn: undefined;
  SignInCode: { email: string };
};

export const signInScreens: ScreenDefinition[] = [
  { name: 'SignIn', getComponent: () => SignInScreen },
  { name: 'SignInCode', getComponent: () => SignInCodeScreen },
];
