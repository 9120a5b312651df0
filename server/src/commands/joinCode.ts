import { writeFileSync } from 'node:fs';
import { currentJoinCode, renewJoinCode } from '../accounts/joinCode';
import { OperatorError, reasonOf } from '../operatorError';
import type { Settings } from '../settings';
import { withDatabaseOrNew } from './database';
import { joinLink, joinPage } from './joinPage';

export interface JoinCodeOptions {
  new?: boolean;
  url?: string;
  page?: string;
}

function readOrigin(typed: string): string {
  const address = typed.includes('://') ? typed : `https://${typed.trim()}`;
  const url = URL.canParse(address) ? new URL(address) : undefined;
  if (!url || !/^https?:$/.test(url.protocol) || url.pathname !== '/')
    throw new OperatorError('--url must look like https://health.example.org, with no path.');
  return url.origin;
}

function writePage(file: string, html: string): void {
  try {
    writeFileSync(file, html);
  } catch (error) {
    throw new OperatorError(`Cannot write the page: ${reasonOf(error)}`);
  }
  console.log(`Wrote ${file}. Open it in a browser and print it.`);
}

/** The code stands alone on the last line, for scripts. */
export async function runJoinCode(
  settings: Settings,
  { new: renew, url, page }: JoinCodeOptions,
): Promise<void> {
  const origin = url && readOrigin(url);
  if (page && !origin)
    throw new OperatorError('--page needs --url, the address at which drivers reach the server.');

  const code = await withDatabaseOrNew(settings, (db) =>
    // If the page cannot be written, the old code stays.
    db.transaction().execute(async (transaction) => {
      if (renew) await renewJoinCode(transaction);
      const current = await currentJoinCode(transaction);
      if (origin && page) writePage(page, joinPage(origin, current));
      return current;
    }),
  );
  if (renew) console.log('The old code, and links and pages that carry it, no longer work.');
  if (origin) console.log(`The join link is ${joinLink(origin, code)}`);
  console.log(`Drivers register with this code:\n${code}`);
}
