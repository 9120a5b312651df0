import { registrationSchema, sessionSchema, signInSchema } from '@driver-health/core/schemas/accounts';
import type { FastifyRequest } from 'fastify';
import type { z } from 'zod';
import type { Db, UserRow } from '../db/tables';
import type { Api } from '../http/api';
import { profileOf } from '../profile/profiles';
import type { Settings } from '../settings';
import { requireJoinCode } from './joinCode';
import { hashPassword, passwordMatches } from './passwords';
import { emailTaken, wrongCredentials } from './refusals';
import { isFromOwnMachine, senderOf, senderTag } from './senders';
import { startSession } from './sessions';
import { checkGuess, clearThrottles } from './throttles';
import { createUser, findUserByEmail, updateUser, withUserLocked } from './users';

async function letIn(db: Db, request: FastifyRequest, user: UserRow): Promise<z.infer<typeof sessionSchema>> {
  await updateUser(db, user.uid, { last_sender: senderTag(request, user) });
  return { token: await startSession(db, user.uid), profile: await profileOf(db, user) };
}

export function addEntryRoutes(app: Api, { trustedProxies }: Settings): void {
  const { db } = app.database;

  app.post(
    '/auth/register',
    {
      config: { access: 'entry' },
      schema: {
        summary: "Create a driver account, with the company's join code",
        body: registrationSchema,
        response: { 201: sessionSchema },
      },
    },
    async (request, reply) => {
      const { email, password, joinCode } = request.body;
      if (trustedProxies.length > 0 || !isFromOwnMachine(request))
        await requireJoinCode(db, senderOf(request), joinCode);

      const password_hash = await hashPassword(password);
      const session = await db.transaction().execute(async (transaction) => {
        const user = await createUser(transaction, { email, password_hash, role: 'driver' });
        if (!user) throw emailTaken('Sign in instead.');
        // Someone who tried to sign in before having an account starts with a clean slate.
        await clearThrottles(transaction, email, 'password');
        return letIn(transaction, request, user);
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
    async (request) => {
      const { email, password } = request.body;
      const found = await findUserByEmail(db, email);
      const attempt = { action: 'password', subject: email, sender: senderOf(request, found) } as const;
      const isRight = await checkGuess(db, attempt, () => passwordMatches(found?.password_hash, password));
      if (!found || !isRight) throw wrongCredentials();
      return withUserLocked(db, found.uid, async (transaction, user) => {
        // A reset during the check has ended all sign-ins, and that includes this one.
        if (user.password_hash !== found.password_hash) throw wrongCredentials();
        return letIn(transaction, request, user);
      });
    },
  );
}
