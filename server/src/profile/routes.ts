import { profileChangeSchema, profileSchema } from '@driver-health/core/schemas/profile';
import { getUser } from '../accounts/users';
import type { Api } from '../http/api';
import { changeProfile } from './changes';
import { profileOf } from './profiles';

export function addProfileRoutes(app: Api): void {
  const { db } = app.database;
  const response = { 200: profileSchema };

  app.get('/profile', { schema: { summary: 'Read the profile', response } }, async ({ session }) =>
    profileOf(db, await getUser(db, session.uid)),
  );

  app.put(
    '/profile',
    { schema: { summary: 'Change some fields of the profile', body: profileChangeSchema, response } },
    ({ session, body }) => changeProfile(db, session.uid, body),
  );
}
