import { z } from 'zod';

export const MIN_PASSWORD_LENGTH = 8;

const emailSchema = z
  .string()
  .trim()
  .min(1, 'Enter your email')
  .regex(/^[^\s@]+@[^\s@]+\.[^\s@]+$/, 'Enter an email like name@example.com');

/** Has no minimum length, because a password set on Firebase's reset page can be shorter. */
const existingPasswordSchema = z.string().min(1, 'Enter your password');

export const signInSchema = z.object({ email: emailSchema, password: existingPasswordSchema });
export const signUpSchema = z.object({
  email: emailSchema,
  password: z.string().min(MIN_PASSWORD_LENGTH, `Use at least ${MIN_PASSWORD_LENGTH} characters`),
});
export const passwordResetSchema = z.object({ email: emailSchema });
export const reauthenticationSchema = z.object({ password: existingPasswordSchema });
