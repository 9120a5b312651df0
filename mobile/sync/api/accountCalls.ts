import type { Profile } from '@driver-health/core/records';
import {
  accountChangeSchema,
  accountDeletionSchema,
  registrationSchema,
  resetConfirmationSchema,
  resetDeliverySchema,
  resetRequestSchema,
  sessionSchema,
  signInSchema,
  type AccountChange,
} from '@driver-health/core/schemas/accounts';
import { profileSchema } from '@driver-health/core/schemas/profile';
import type { z } from 'zod';
import type { Caller } from './caller';
import { checked } from './exchange';
import { needsNewerServer } from './failure';

export interface Credentials {
  email: string;
  password: string;
}

export interface Grant {
  token: string;
  profile: Profile;
}

export type ResetDelivery = z.infer<typeof resetDeliverySchema>['delivery'];

export interface AccountCalls {
  register(registration: Credentials & { joinCode?: string }): Promise<Grant>;
  signIn(credentials: Credentials): Promise<Grant>;
  signOut(): Promise<void>;
  requestReset(email: string): Promise<ResetDelivery>;
  confirmReset(confirmation: Credentials & { code: string }): Promise<void>;
  changeAccount(change: AccountChange): Promise<Profile>;
  deleteAccount(password: string): Promise<void>;
}

export function accountCalls({ call, post, put }: Caller): AccountCalls {
  return {
    register: async (typed) => post('/auth/register', checked(registrationSchema, typed), sessionSchema),
    signIn: async (typed) => post('/auth/login', checked(signInSchema, typed), sessionSchema),
    signOut: () => post('/auth/logout'),
    requestReset: async (email) =>
      (await post('/auth/reset', checked(resetRequestSchema, { email }), resetDeliverySchema)).delivery,
    confirmReset: async (typed) => post('/auth/reset/confirm', checked(resetConfirmationSchema, typed)),
    changeAccount: async (typed) =>
      put('/account', checked(accountChangeSchema, typed), profileSchema).catch(needsNewerServer),
    deleteAccount: async (password) =>
      call({ method: 'DELETE', path: '/account', body: checked(accountDeletionSchema, { password }) }),
  };
}
