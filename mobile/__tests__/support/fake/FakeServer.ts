import { randomUUID } from 'node:crypto';
import type { Role } from '@driver-health/core/choices';
import { COLLECTIONS } from '@driver-health/core/collections';
import type { Food } from '@driver-health/core/records';
import * as accountSchemas from '@driver-health/core/schemas/accounts';
import type { ApiReply, ApiRequest } from '@/sync/api/exchange';
import { FakeAccount } from './FakeAccount';
import { FakeContent } from './FakeContent';
import { answerBatch, answerCheck } from './fakeSync';
import { NOT_FOUND, Refused, refusal, reply, valid } from './replies';

const WRONG_PASSWORD = refusal(403, 'wrong_password', 'The password is wrong.', { field: 'password' });
const EMAIL_TAKEN = refusal(409, 'email_taken', 'There is already an account with this e-mail address.', {
  field: 'email',
});

/** The calls that the app makes, in memory. The contract suite holds it to the real server's behaviour. */
export class FakeServer extends FakeContent {
  readonly accounts = new Map<string, FakeAccount>();
  /** What a food search finds beyond the user's own foods. */
  foodTable: Food[] = [];
  resetDelivery: 'email' | 'administrator' = 'administrator';
  /** When set, registering needs it. */
  joinCode?: string;
  private readonly endedTokens = new Map<string, string>();
  protected readonly tokens = new Map<string, FakeAccount>();
  private readonly resetCodes = new Map<string, string>();

  addAccount(email: string, password: string, role: Role) {
    const account = new FakeAccount(email, password, role);
    this.accounts.set(email, account);
    return account;
  }

  /** The code that the mail or the administrator would give. */
  issueResetCode(email: string) {
    this.resetCodes.set(email, randomUUID().slice(0, 8).toUpperCase());
    return this.resetCodes.get(email);
  }

  /** The account's next call gets a 401. */
  endSignIns(account: FakeAccount, code = 'signed_out') {
    for (const [token, holder] of this.tokens) if (holder === account) this.endSignIn(token, code);
  }

  /** With `not_signed_in`, it is as if the database had been lost. */
  deleteAccount(account: FakeAccount, code = 'account_deleted') {
    this.endSignIns(account, code);
    this.accounts.delete(account.email);
  }

  answer(request: ApiRequest): ApiReply {
    try {
      const account = this.tokens.get(request.token);
      const open = this.answerOpenly(request);
      if (open) return open;
      if (!account)
        return refusal(401, this.endedTokens.get(request.token) ?? 'not_signed_in', 'Please sign in again.');
      return (
        this.answerAccount(request, account) ??
        this.answerContent(request, account) ??
        this.answerDiary(request, account)
      );
    } catch (error) {
      if (error instanceof Refused) return error.reply;
      throw error;
    }
  }

  private endSignIn(token: string, code: string) {
    this.tokens.delete(token);
    this.endedTokens.set(token, code);
  }

  private grant(status: number, account: FakeAccount) {
    const token = randomUUID();
    this.tokens.set(token, account);
    return reply(status, { token, profile: account.profile });
  }

  private answerOpenly({ path, body }: ApiRequest) {
    switch (path) {
      case '/auth/register': {
        const { email, password } = valid(accountSchemas.registrationSchema, body);
        if (this.joinCode && body.joinCode !== this.joinCode)
          return refusal(403, 'join_code', 'Enter your company’s join code.', { field: 'joinCode' });
        if (!this.accounts.has(email)) return this.grant(201, this.addAccount(email, password, 'driver'));
        return EMAIL_TAKEN;
      }
      case '/auth/login': {
        const { email, password } = valid(accountSchemas.signInSchema, body);
        const account = this.accounts.get(email);
        if (account?.password === password) return this.grant(200, account);
        return refusal(401, 'wrong_credentials', 'The e-mail address or the password is wrong.');
      }
      case '/auth/reset':
        valid(accountSchemas.resetRequestSchema, body);
        return reply(202, { delivery: this.resetDelivery });
      case '/auth/reset/confirm': {
        const { email, code, password } = valid(accountSchemas.resetConfirmationSchema, body);
        if (this.resetCodes.get(email) !== code) {
          return refusal(400, 'wrong_code', 'That code is wrong or no longer valid.', { field: 'code' });
        }
        this.resetCodes.delete(email);
        this.accounts.get(email).password = password;
        this.endSignIns(this.accounts.get(email));
        return reply(204);
      }
    }
  }

  private answerAccount({ method, path, body, token }: ApiRequest, account: FakeAccount) {
    switch (`${method} ${path}`) {
      case 'POST /auth/logout':
        this.endSignIn(token, 'signed_out');
        return reply(204);
      case 'PUT /account': {
        if (body.password !== account.password) return WRONG_PASSWORD;
        const { email = account.email, newPassword } = body;
        if ((this.accounts.get(email) ?? account) !== account) return EMAIL_TAKEN;
        if (newPassword) this.endSignIns(account);
        this.tokens.set(token, account);
        this.accounts.delete(account.email);
        this.accounts.set(email, Object.assign(account, { email, password: newPassword ?? body.password }));
        return reply(200, account.profile);
      }
      case 'DELETE /account':
        if (body.password !== account.password) return WRONG_PASSWORD;
        this.deleteAccount(account);
        return reply(204);
      case 'GET /profile':
        return reply(200, account.profile);
      case 'GET /content-progress':
        return reply(200, [...account.marks.values()]);
      case 'POST /sync/check':
        return reply(200, answerCheck(account, body));
      case 'POST /sync/writes':
        return reply(
          200,
          answerBatch(account, body, (change) => this.mark(account, change)),
        );
    }
  }

  private mark(account: FakeAccount, change) {
    if (!this.content.has(change.contentId))
      throw new Refused(404, 'not_found', 'This item no longer exists.');
    const mark = { readAt: null, completedAt: null, ...account.marks.get(change.contentId), ...change };
    account.marks.set(mark.contentId, mark);
    return mark;
  }

  private answerDiary({ method, path, query = {} }: ApiRequest, account: FakeAccount) {
    const collection = path.slice(1);
    if (method !== 'GET' || !COLLECTIONS.includes(collection)) return NOT_FOUND;
    if (account.role === 'editor') return refusal(403, 'forbidden', 'An editor account has no diary.');
    if (!query.q) return reply(200, account.records(collection, query));
    const foods = [...account.records('foods'), ...this.foodTable];
    return reply(
      200,
      foods.filter(({ name }) => name.toLowerCase().includes(query.q.toLowerCase())),
    );
  }
}
