import type { FastifyInstance } from 'fastify';
import { createTransport } from 'nodemailer';
import type { Settings } from '../settings';
import { CODE_LIFE_MINUTES, issueResetCode } from './resetCodes';
import { findUserByEmail } from './users';

/** Below the app's 15 seconds, so that a driver hears of a silent mail server. */
const SMTP_TIMEOUT_MS = 10_000;

function mailText(code: string): string {
  return [
    'Enter this code in Driver Health to set a new password:',
    code,
    `It works once, within ${CODE_LIFE_MINUTES} minutes.`,
    'If you did not ask for it, ignore this mail. Your password stays as it is.',
  ].join('\n\n');
}

export interface ResetMailer {
  /** Whether the mail server lets this server in. The answer does not depend on any address. */
  isWorking(): Promise<boolean>;
  /** Works in the background, so that the time an answer takes does not tell who has an account. */
  mailCode(email: string): void;
}

export function createResetMailer(
  app: FastifyInstance,
  { smtpUrl, from }: NonNullable<Settings['mail']>,
): ResetMailer {
  const transport = createTransport({
    url: smtpUrl,
    connectionTimeout: SMTP_TIMEOUT_MS,
    greetingTimeout: SMTP_TIMEOUT_MS,
    socketTimeout: SMTP_TIMEOUT_MS,
  });
  const underWay = new Set<Promise<unknown>>();
  app.addHook('onClose', async () => void (await Promise.all(underWay)));

  async function mailCode(email: string): Promise<void> {
    const user = await findUserByEmail(app.database.db, email);
    // A new editor's account opens only with the code that `add-editor` printed.
    if (!user?.password_hash) return;
    const text = mailText(await issueResetCode(app.database.db, user.uid, 'email'));
    await transport.sendMail({
      from,
      to: { name: '', address: email },
      subject: 'Your Driver Health code',
      text,
    });
  }

  function report(error: unknown): false {
    app.log.error({ err: error }, 'a reset mail could not be sent; check SMTP_URL');
    return false;
  }

  return {
    isWorking: () => transport.verify().catch(report),
    mailCode(email) {
      const mailing: Promise<unknown> = mailCode(email)
        .catch(report)
        .finally(() => underWay.delete(mailing));
      underWay.add(mailing);
    },
  };
}
