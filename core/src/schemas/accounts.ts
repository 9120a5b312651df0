import { z } from 'zod';
import { LIMITS, limitMessage } from '../limits';
import { profileSchema } from './profile';

const EMAIL_MESSAGE = 'Enter an e-mail address like name@example.org.';
const PASSWORD_MESSAGE = 'Enter your password.';

export const knownEmail = z
  .string(EMAIL_MESSAGE)
  .trim()
  .toLowerCase()
  .max(254, EMAIL_MESSAGE)
  .regex(z.regexes.html5Email, EMAIL_MESSAGE);

/** An address that mail can reach. Accounts from before this check still sign in with theirs. */
export const newEmail = knownEmail.regex(/\.[a-z][a-z\d-]+$/, EMAIL_MESSAGE);

export const newPassword = z
  .string(PASSWORD_MESSAGE)
  .min(LIMITS.password.min, `The password needs at least ${LIMITS.password.min} characters.`)
  .max(LIMITS.password.max, limitMessage(LIMITS.password));

/** A short password is simply a wrong one, so it gets the same answer as any other. */
export const knownPassword = z
  .string(PASSWORD_MESSAGE)
  .min(1, PASSWORD_MESSAGE)
  .max(LIMITS.password.max, limitMessage(LIMITS.password));

/** Codes are read out over the phone and copied from paper, so case, spaces and dashes don't count. */
const code = z
  .string('Enter the code.')
  .overwrite((typed) => typed.replace(/[\s\u2010-\u2015-]/g, '').toUpperCase());
const resetCode = code.min(1, 'Enter the code.').max(64, 'That code is too long.');

export const registrationSchema = z.object({
  email: newEmail,
  password: newPassword,
  joinCode: code.nullish(),
});
export const signInSchema = z.object({ email: knownEmail, password: knownPassword });
export const resetRequestSchema = z.object({ email: knownEmail });
export const resetConfirmationSchema = z.object({
  email: knownEmail,
  code: resetCode,
  password: newPassword,
});
export const accountDeletionSchema = z.object({ password: knownPassword });
export const accountChangeSchema = z
  .object({ email: newEmail.optional(), password: knownPassword, newPassword: newPassword.optional() })
  .refine((change) => change.email ?? change.newPassword, {
    path: ['newPassword'],
    error: 'Enter a new password or a new e-mail address.',
  });

export type AccountChange = z.infer<typeof accountChangeSchema>;

export const sessionSchema = z.object({ token: z.string(), profile: profileSchema });
export const resetDeliverySchema = z.object({ delivery: z.enum(['email', 'administrator']) });
