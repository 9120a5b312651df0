import {
  resetConfirmationSchema,
  resetDeliverySchema,
  resetRequestSchema,
} from '@driver-health/core/schemas/accounts';
import { announce } from '../events/announcements';
import { noContent, type Api } from '../http/api';
import { ApiError } from '../http/apiError';
import type { Settings } from '../settings';
import { hashPassword } from './passwords';
import { redeemResetCode } from './resetCodes';
import { createResetMailer } from './resetMail';
import { senderOf, senderTag } from './senders';
import { endAllSessions } from './sessions';
import { checkGuess, clearThrottles, countAttempt } from './throttles';
import { findUserByEmail, updateUser, withUserLocked } from './users';

export function addResetRoutes(app: Api, { mail }: Settings): void {
  const { db, broadcast } = app.database;
  const mailer = mail && createResetMailer(app, mail);

  app.post(
    '/auth/reset',
    {
      config: { access: 'entry' },
      schema: {
        summary: 'Ask for a reset code',
        body: resetRequestSchema,
        response: { 202: resetDeliverySchema },
      },
    },
    async ({ body: { email } }, reply) => {
      if (mailer) await countAttempt(db, { action: 'resetMail', subject: email });
      if (!mailer || !(await mailer.isWorking())) return reply.code(202).send({ delivery: 'administrator' });
      mailer.mailCode(email);
      return reply.code(202).send({ delivery: 'email' });
    },
  );

  app.post(
    '/auth/reset/confirm',
    {
      config: { access: 'entry' },
      schema: {
        summary: 'Set a password with a reset code',
        body: resetConfirmationSchema,
        response: { 204: noContent },
      },
    },
    async (request, reply) => {
      const { email, code, password } = request.body;
      const user = await findUserByEmail(db, email);
      const attempt = { action: 'resetCode', subject: email, sender: senderOf(request, user) } as const;
      const redeemed = await checkGuess(db, attempt, async () => {
        const password_hash = await hashPassword(password);
        if (!user) return false;
        return withUserLocked(db, user.uid, async (transaction) => {
          if (!(await redeemResetCode(transaction, user.uid, code))) return false;
          await updateUser(transaction, user.uid, { password_hash, last_sender: senderTag(request, user) });
          await endAllSessions(transaction, user.uid);
          await clearThrottles(transaction, email, 'password');
          return true;
        });
      });
      if (!user || !redeemed) {
        const message = 'That code is wrong or no longer valid. Check it, or ask for a new one.';
        throw new ApiError(400, { code: 'wrong_code', message, field: 'code' });
      }
      await announce(broadcast, { kind: 'signedOut', uid: user.uid });
      return reply.code(204).send(undefined);
    },
  );
}
