import type { NativeStackScreenProps } from '@react-navigation/native-stack';

export type SignInParams = {
  SignIn: undefined;
  Code: { email: string; resendAfterSeconds: number };
  Password: { email: string };
  ResetPassword: { email: string; resendAfterSeconds: number };
  Privacy: undefined;
};

export type SignInScreenProps<Name extends keyof SignInParams> = NativeStackScreenProps<
  SignInParams,
  Name
>;
