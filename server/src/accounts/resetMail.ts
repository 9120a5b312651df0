import type { FastifyInstance } from 'fastify';
import { createTransport } from 'nodemailer';
import type { Settings } from '../settings';
import { CODE_LIFE_MINUTES, issueResetCode } from './resetCodes';
import { findUserByEmail } from './users';

const SMTP_TIMEOUT_MS = 15_000;

function mailText(code: string): string {
  return [
    'Enter this code in Driver Health to set a new password:',
    code,
    `It works once, within ${CODE_LIFE_MINUTES} minutes.`,
    'If you did not ask for it, ignore this mail. Your password stays as it is.',
  ].join('\n\n');
}

/** Mails a code in the background, so that the time an answer takes does not tell who has an account. */
export function createResetMailer(
  app: FastifyInstance,
  { smtpUrl, from }: NonNullable<Settings['mail']>,
): (email: string) => void {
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
    if (!user) return;
    const text = mailText(await issueResetCode(app.database.db, user.uid));
    await transport.sendMail({
      from,
      to: { name: '', address: email },
      subject: 'Your Driver Health code',
      text,
    });
  }

  return (email) => {
    const mailing: Promise<unknown> = mailCode(email)
      .catch((error: unknown) =>
        app.log.error({ err: error }, 'a reset mail could not be sent; check SMTP_URL'),
      )
      .finally(() => underWay.delete(mailing));
    underWay.add(mailing);
  };
}
