import { z } from 'zod';
import { LIMITS } from '../../domain/limits.ts';
import { CODE_LENGTH } from '../../domain/signIn.ts';
import { emailInput } from '../../http/inputSchemas.ts';
import { accountSchema } from '../account/schemas.ts';

const codeInput = z
  .string()
  .trim()
  .regex(new RegExp(`^\\d{${CODE_LENGTH}}$`), `Must be ${CODE_LENGTH} digits`);

// Keyboards differ in how they compose accented letters, so passwords are compared in one form.
const passwordInput = z.string().min(1).max(LIMITS.maxPasswordLength).normalize('NFC');
const newPasswordInput = passwordInput.min(LIMITS.minPasswordLength);

// A phone can report a value that this server does not know, which must not block its sign-in.
const phoneRegionSchema = z
  .object({ timeZone: z.string(), currency: z.string(), unitSystem: z.string() })
  .describe("The settings for a club member's first shop. An unknown value gets the default.");

const signInFields = {
  email: emailInput,
  region: phoneRegionSchema.optional(),
};

export const emailBodySchema = z.object({ email: emailInput });

export const codeSignInSchema = z
  .object({
    ...signInFields,
    code: codeInput,
    newPassword: newPasswordInput.optional().describe('Replaces a forgotten password.'),
  })
  .meta({ id: 'CodeSignIn' });

export const passwordSignInSchema = z
  .object({ ...signInFields, password: passwordInput })
  .meta({ id: 'PasswordSignIn' });

export const passwordChangeSchema = z
  .object({
    password: newPasswordInput,
    currentPassword: passwordInput.optional(),
    code: codeInput.optional(),
  })
  .meta({
    id: 'PasswordChange',
    description: 'Replacing a password needs `currentPassword` or a `code` from /auth/code.',
  });

export const signInResultSchema = z
  .object({ token: z.string(), ...accountSchema.shape })
  .meta({ id: 'SignInResult' });

export type PhoneRegion = z.infer<typeof phoneRegionSchema>;
export type CodeSignIn = z.infer<typeof codeSignInSchema>;
export type PasswordSignIn = z.infer<typeof passwordSignInSchema>;
export type PasswordChange = z.infer<typeof passwordChangeSchema>;
export type SignInResult = z.infer<typeof signInResultSchema>;
