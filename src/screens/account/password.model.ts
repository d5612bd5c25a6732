import { z } from 'zod';
import { ApiError } from '@/backend/errors';
import type { Schemas } from '@/backend/types';
import {
  codeSchema,
  getCodeRefusal,
  newPasswordSchema,
  passwordSchema,
} from '../auth/signIn.model';

/** How the user proves who they are. A first password needs no proof. */
export type Verification = 'none' | 'currentPassword' | 'code';

export interface PasswordForm {
  password: string;
  currentPassword: string;
  code: string;
}

export function createPasswordFormSchema(
  verification: Verification,
): z.ZodType<PasswordForm, PasswordForm> {
  return z.object({
    password: newPasswordSchema,
    currentPassword: verification === 'currentPassword' ? passwordSchema : z.string(),
    code: verification === 'code' ? codeSchema : z.string(),
  });
}

export function toPasswordChange(
  form: PasswordForm,
  verification: Verification,
): Schemas['PasswordChange'] {
  const { password } = form;
  return verification === 'none' ? { password } : { password, [verification]: form[verification] };
}

/** Returns the field that a failed change is about, or `root` for the whole form. */
export function getPasswordFormError(
  error: unknown,
  message: string,
): { field: keyof PasswordForm | 'root'; message: string } {
  const codeRefusal = getCodeRefusal(error, message);
  if (codeRefusal) return { field: 'code', message: codeRefusal };
  const isWrongPassword = error instanceof ApiError && error.code === 'password_incorrect';
  return { field: isWrongPassword ? 'currentPassword' : 'root', message };
}
