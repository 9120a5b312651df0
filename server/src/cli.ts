#!/usr/bin/env node
import { fileURLToPath } from 'node:url';
import { Command } from 'commander';
import { version } from '../../package.json';
import type { JoinCodeOptions } from './commands/joinCode';
import { reportFailure } from './commands/reportFailure';
import type { Settings } from './settings';

const SETTINGS_HELP = `
Settings, from the environment:
  PORT                 port to listen on (3000)
  HOST                 address to listen on (127.0.0.1)
  DATA_DIR             folder of the SQLite database (./data)
  DATABASE_URL         use this PostgreSQL database instead
  SMTP_URL, MAIL_FROM  mail server and sender, for reset codes
  REQUESTS_PER_MINUTE  limit for each user (1200)
  SIGN_INS_PER_MINUTE  limit on /auth for each network address (as above)
  TRUST_PROXY          addresses of reverse proxies (none)
  CORS_ORIGINS         other sites whose pages may call the API (none)
  LOG_LEVEL            silent, error, warn or info (warn)
  WEB_DIR              folder of the web build (the one installed)`;

// Each command loads only what it needs, so that none but `serve` waits for the web server and the food table.
const settings = async (): Promise<Settings> => (await import('./settings')).readSettings(process.env);

const program = new Command('driver-health')
  .description('The server of Driver Health Tracking')
  .version(version)
  .addHelpText('afterAll', SETTINGS_HELP);

program
  .command('serve')
  .description('serve the API and the web app')
  .action(async () => {
    const checked = await settings();
    await (
      await import('./commands/serve')
    ).runServe(checked, fileURLToPath(new URL('web', import.meta.url)));
  });

program
  .command('join-code')
  .description('print the code that drivers need to register')
  .option('--new', 'replace the code; existing accounts stay')
  .option('--url <address>', 'also print the join link; drivers reach the server at this address')
  .option('--page <file>', 'write a printable HTML page with the link as a QR code; needs --url')
  .action(async (options: JoinCodeOptions) =>
    (await import('./commands/joinCode')).runJoinCode(await settings(), options),
  );

program
  .command('add-editor <email>')
  .description('print a code whose holder becomes an editor under this address')
  .action(async (email: string) =>
    (await import('./commands/accounts')).runAddEditor(await settings(), email),
  );

program
  .command('remove-editor <email>')
  .description("turn an editor's account into a driver's")
  .action(async (email: string) =>
    (await import('./commands/accounts')).runRemoveEditor(await settings(), email),
  );

program
  .command('reset-code <email>')
  .description('print a one-use code for setting a new password')
  .action(async (email: string) =>
    (await import('./commands/accounts')).runResetCode(await settings(), email),
  );

program
  .command('delete-account <email>')
  .description("delete a leaver's account and diary for good")
  .action(async (email: string) =>
    (await import('./commands/accounts')).runDeleteAccount(await settings(), email),
  );

program
  .command('backup <file>')
  .description('copy the SQLite database to a new file; the server may keep running')
  .action(async (file: string) => (await import('./commands/backup')).runBackup(await settings(), file));

program
  .command('restore <file>')
  .description('replace the SQLite database with a backup; stop the server first')
  .action(async (file: string) => (await import('./commands/restore')).runRestore(await settings(), file));

program
  .command('move-database')
  .description('copy the SQLite database into the empty PostgreSQL at DATABASE_URL; stop the server first')
  .action(async () => (await import('./commands/moveDatabase')).runMoveDatabase(await settings()));

await program.parseAsync().catch(reportFailure);
