import { z } from 'zod';
import { LIMITS } from '../limits';
import { typedCode } from './common';

const NOT_AN_EMAIL = 'Enter an e-mail address, such as name@example.com';

const emailSchema = z
  .string(NOT_AN_EMAIL)
  .trim()
  .toLowerCase()
  .max(254, { abort: true, error: NOT_AN_EMAIL })
  .regex(/^[^\s\p{C}@,;:<>()"\\]+@[\p{L}\p{N}-]+(\.[\p{L}\p{N}-]+)+$/u, NOT_AN_EMAIL);

const givenPasswordSchema = z
  .string('Enter your password')
  .min(1, { abort: true, error: 'Enter your password' })
  .max(LIMITS.passwordMaxChars, `A password can be at most ${LIMITS.passwordMaxChars} characters`);

const newPasswordSchema = givenPasswordSchema.min(
  LIMITS.passwordMinChars,
  `A password needs at least ${LIMITS.passwordMinChars} characters`,
);

export const signUpSchema = z.object({ email: emailSchema, password: newPasswordSchema });
export const signInSchema = z.object({ email: emailSchema, password: givenPasswordSchema });

export const refreshSchema = z.object({ refresh_token: z.string().min(1).max(200) });

export const tokenPairSchema = z.object({ access_token: z.string(), refresh_token: z.string() });
export type TokenPair = z.infer<typeof tokenPairSchema>;

export const RESET_CODE_LENGTH = 8;
export const RESET_CODE_MINUTES = 30;

export const forgotPasswordSchema = z.object({ email: emailSchema });
export const resetPasswordSchema = signUpSchema.extend({ code: typedCode('reset code', RESET_CODE_LENGTH) });
export const changePasswordSchema = z.object({
  current_password: givenPasswordSchema,
  new_password: newPasswordSchema,
});
export const deleteAccountSchema = z.object({ password: givenPasswordSchema });
