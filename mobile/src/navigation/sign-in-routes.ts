import type { ScreenDefinition } from './types';

export type SignInParams = {
  SignIn: undefined;
  SignInCode: { email: string };
};

export const signInScreens: ScreenDefinition[] = [];
