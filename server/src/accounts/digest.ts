import { hash } from 'node:crypto';

/** For random secrets and look-up keys. Passwords need the slow hash in `passwords.ts`. */
export function digest(text: string): string {
  return hash('sha256', text, 'base64url');
}
