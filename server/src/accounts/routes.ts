import {
  accountDeletionSchema,
  registrationSchema,
  sessionSchema,
  signInSchema,
} from '@driver-health/core/schemas/accounts';
import { announce } from '../events/announcements';
import { noContent, type Api } from '../http/api';
import { ApiError } from '../http/apiError';
import { profileOf } from '../profile/profiles';
import { createPasswordCheck } from './passwordCheck';
import { hashPassword } from './passwords';
import { endSession, startSession } from './sessions';
import { clearThrottles } from './throttles';
import { createUser, deleteUser, getUser, withUserLocked } from './users';

function emailTaken(): ApiError {
  const message = 'There is already an account with this e-mail address. Sign in instead.';
  return new ApiError(409, { code: 'email_taken', message, field: 'email' });
}

function wrongCredentials(): ApiError {
  return new ApiError(401, {
    code: 'wrong_credentials',
    message: 'The e-mail address or the password is wrong.',
  });
}

export function addAccountRoutes(app: Api): void {
  const { db, broadcast, scrub } = app.database;
  const checkPassword = createPasswordCheck(db);

  app.post(
    '/auth/register',
    {
      config: { access: 'entry' },
      schema: {
        summary: 'Create a driver account',
        body: registrationSchema,
        response: { 201: sessionSchema },
      },
    },
    async ({ body: { email, password } }, reply) => {
      const passwordHash = await hashPassword(password);
      const session = await db.transaction().execute(async (transaction) => {
        const user = await createUser(transaction, { email, password_hash: passwordHash, role: 'driver' });
        if (!user) throw emailTaken();
        // Someone who tried to sign in before having an account starts with a clean slate.
        await clearThrottles(transaction, email, ['password']);
        return {
          token: await startSession(transaction, user.uid),
          profile: await profileOf(transaction, user),
        };
      });
      return reply.code(201).send(session);
    },
  );

  app.post(
    '/auth/login',
    {
      config: { access: 'entry' },
      schema: { summary: 'Sign in', body: signInSchema, response: { 200: sessionSchema } },
    },
    async ({ body: { email, password } }) => {
      const checked = await checkPassword(email, password);
      if (!checked) throw wrongCredentials();
      return withUserLocked(db, checked.uid, async (transaction, user) => {
        // A reset during the check has ended all sign-ins, and that includes this one.
        if (user.password_hash !== checked.password_hash) throw wrongCredentials();
        return {
          token: await startSession(transaction, user.uid),
          profile: await profileOf(transaction, user),
        };
      });
    },
  );

  app.post(
    '/auth/logout',
    { schema: { summary: 'End this sign-in', response: { 204: noContent } } },
    async ({ session: { uid, tokenHash } }, reply) => {
      await endSession(db, tokenHash);
      await announce(broadcast, { kind: 'signedOut', uid, tokenHash });
      return reply.code(204).send(undefined);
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
      const user = await getUser(db, session.uid);
      if (!(await checkPassword(user.email, body.password))) {
        throw new ApiError(403, {
          code: 'wrong_password',
          message: 'The password is wrong.',
          field: 'password',
        });
      }
      await deleteUser(db, user);
      await scrub();
      await announce(broadcast, { kind: 'signedOut', uid: user.uid });
      return reply.code(204).send(undefined);
    },
  );
}
