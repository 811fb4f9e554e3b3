import type { NativeStackScreenProps } from '@react-navigation/native-stack';

import type { PromptParams } from './prompt';

/** `email` is what the user typed on the previous screen. */
export type SignedOutRoutes = {
  SignIn: undefined;
  SignUp: { email: string };
  PasswordReset: { email: string };
  CodeSignIn: { email: string };
};

export type SignedOutScreenProps<Name extends keyof SignedOutRoutes> = NativeStackScreenProps<
  SignedOutRoutes,
  Name
>;

export type AccountRoutes = {
  VerifyEmail: PromptParams;
  Reauthenticate: PromptParams;
  DeleteAccount: undefined;
};

export type AccountResults = {
  VerifyEmail: true;
  Reauthenticate: true;
};
