import { z } from 'zod';
import { LIMITS, limitMessage } from '../limits';
import { profileSchema } from './profile';

const EMAIL_MESSAGE = 'Enter an e-mail address like name@example.org.';
const PASSWORD_MESSAGE = 'Enter your password.';

export const email = z
  .string(EMAIL_MESSAGE)
  .trim()
  .toLowerCase()
  .max(254, EMAIL_MESSAGE)
  .regex(z.regexes.html5Email, EMAIL_MESSAGE);

export const newPassword = z
  .string(PASSWORD_MESSAGE)
  .min(LIMITS.password.min, `The password needs at least ${LIMITS.password.min} characters.`)
  .max(LIMITS.password.max, limitMessage(LIMITS.password));

/** A short password is simply a wrong one, so it gets the same answer as any other. */
export const knownPassword = z
  .string(PASSWORD_MESSAGE)
  .min(1, PASSWORD_MESSAGE)
  .max(LIMITS.password.max, limitMessage(LIMITS.password));

/** Codes are read out over the phone and copied from mail, so case, spaces and dashes don't count. */
export const resetCode = z
  .string('Enter the code.')
  .max(64, 'That code is too long.')
  .overwrite((code) => code.replace(/[\s-]/g, '').toUpperCase())
  .min(1, 'Enter the code.');

export const registrationSchema = z.object({ email, password: newPassword });
export const signInSchema = z.object({ email, password: knownPassword });
export const resetRequestSchema = z.object({ email });
export const resetConfirmationSchema = z.object({ email, code: resetCode, password: newPassword });
export const accountDeletionSchema = z.object({ password: knownPassword });

export const sessionSchema = z.object({ token: z.string(), profile: profileSchema });
export const resetDeliverySchema = z.object({ delivery: z.enum(['email', 'administrator']) });
