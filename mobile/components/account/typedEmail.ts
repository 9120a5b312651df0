import { Observable } from '@/sync/observable';

/** Hands the e-mail from sign-in to the reset form. In a link it would stay in a shared browser's history. */
export const typedEmail = new Observable('');
