import {
  accountChangeSchema,
  accountDeletionSchema,
  type AccountChange,
} from '@driver-health/core/schemas/accounts';
import { profileSchema } from '@driver-health/core/schemas/profile';
import { isDuplicate } from '../db/errors';
import type { Db, UserRow } from '../db/tables';
import { announce } from '../events/announcements';
import { noContent, type Api } from '../http/api';
import { profileOf } from '../profile/profiles';
import { deleteAccount } from './deletion';
import { hashPassword, passwordMatches } from './passwords';
import { emailTaken, wrongPassword } from './refusals';
import { cancelResetCodes } from './resetCodes';
import { endOtherSessions, endSession, type Session } from './sessions';
import { checkGuess, clearThrottles } from './throttles';
import { getUser, updateUser, withUserLocked } from './users';

/** Each sign-in has its own count of wrong passwords, which nobody else can run up. */
async function confirmOwner(db: Db, { uid, tokenHash }: Session, password: string): Promise<UserRow> {
  const user = await getUser(db, uid);
  const attempt = {
    action: 'password',
    subject: user.email,
    sender: { id: tokenHash, isTrusted: true },
  } as const;
  if (!(await checkGuess(db, attempt, () => passwordMatches(user.password_hash, password))))
    throw wrongPassword();
  return user;
}

async function changeAccount(
  db: Db,
  session: Session,
  { password, newPassword, email }: AccountChange,
): Promise<void> {
  const confirmed = await confirmOwner(db, session, password);
  const password_hash = newPassword && (await hashPassword(newPassword));
  await withUserLocked(db, session.uid, async (transaction, user) => {
    if (user.password_hash !== confirmed.password_hash) throw wrongPassword();
    await updateUser(transaction, user.uid, { email, password_hash }).catch((error: unknown) => {
      throw isDuplicate(error) ? emailTaken('Choose another.') : error;
    });
    // A code may lie in a mailbox that is no longer the owner's.
    await cancelResetCodes(transaction, user.uid);
    await clearThrottles(transaction, user.email, 'password');
    if (newPassword) await endOtherSessions(transaction, session);
  });
}

export function addAccountRoutes(app: Api): void {
  const { db, broadcast } = app.database;

  app.post(
    '/auth/logout',
    { schema: { summary: 'End this sign-in', response: { 204: noContent } } },
    async ({ session: { uid, tokenHash } }, reply) => {
      await endSession(db, tokenHash);
      await announce(broadcast, { kind: 'signedOut', uid, tokenHash });
      return reply.code(204).send(undefined);
    },
  );

  app.put(
    '/account',
    {
      schema: {
        summary: 'Change the password or the e-mail address',
        body: accountChangeSchema,
        response: { 200: profileSchema },
      },
    },
    async ({ session, body }) => {
      await changeAccount(db, session, body);
      // This device's event stream ends with the others, and simply reconnects.
      if (body.newPassword) await announce(broadcast, { kind: 'signedOut', uid: session.uid });
      return profileOf(db, await getUser(db, session.uid));
    },
  );

  app.delete(
    '/account',
    {
      schema: {
        summary: 'Delete the account and all its records',
        body: accountDeletionSchema,
        response: { 204: noContent },
      },
    },
    async ({ session, body }, reply) => {
      await confirmOwner(db, session, body.password);
      await deleteAccount(app.database, session.uid);
      return reply.code(204).send(undefined);
    },
  );
}
