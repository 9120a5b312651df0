import { randomUUID } from 'node:crypto';
import type { Role } from '@driver-health/core/choices';
import { COLLECTIONS } from '@driver-health/core/collections';
import { listTag } from '@driver-health/core/listTag';
import type { Food } from '@driver-health/core/records';
import * as accountSchemas from '@driver-health/core/schemas/accounts';
import { markChangeSchema } from '@driver-health/core/schemas/content';
import type { ApiReply, ApiRequest } from '@/sync/api/exchange';
import { FakeAccount } from './FakeAccount';
import { FakeContent } from './FakeContent';
import { NOT_FOUND, Refused, refusal, reply, valid } from './replies';

/** The HTTP contract, in memory. The contract suite holds it to the real server's behaviour. */
export class FakeServer extends FakeContent {
  readonly accounts = new Map<string, FakeAccount>();
  /** What a food search finds beyond the user's own foods. */
  foodTable: Food[] = [];
  resetDelivery: 'email' | 'administrator' = 'administrator';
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
  endSignIns(account: FakeAccount) {
    for (const [token, holder] of this.tokens) if (holder === account) this.tokens.delete(token);
  }

  answer(request: ApiRequest): ApiReply {
    try {
      const account = this.tokens.get(request.token);
      const open = this.answerOpenly(request);
      if (open) return open;
      if (!account) return refusal(401, 'not_signed_in', 'Please sign in again.');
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

  private grant(status: number, account: FakeAccount) {
    const token = randomUUID();
    this.tokens.set(token, account);
    return reply(status, { token, profile: account.profile });
  }

  private answerOpenly({ path, body }: ApiRequest) {
    switch (path) {
      case '/auth/register': {
        const { email, password } = valid(accountSchemas.registrationSchema, body);
        if (!this.accounts.has(email)) return this.grant(201, this.addAccount(email, password, 'driver'));
        return refusal(409, 'email_taken', 'There is already an account with this e-mail address.', {
          field: 'email',
        });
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
        this.tokens.delete(token);
        return reply(204);
      case 'DELETE /account':
        if (valid(accountSchemas.accountDeletionSchema, body).password !== account.password) {
          return refusal(403, 'wrong_password', 'The password is wrong.', { field: 'password' });
        }
        this.endSignIns(account);
        this.accounts.delete(account.email);
        return reply(204);
      case 'GET /profile':
        return reply(200, account.profile);
      case 'PUT /profile':
        return reply(200, account.changeProfile(body));
      case 'GET /content-progress':
        return reply(200, [...account.marks.values()]);
      case 'PUT /content-progress': {
        const change = valid(markChangeSchema, body);
        if (!this.content.has(change.contentId)) return NOT_FOUND;
        const mark = { readAt: null, completedAt: null, ...account.marks.get(change.contentId), ...change };
        account.marks.set(mark.contentId, mark);
        return reply(200, mark);
      }
    }
  }

  private answerDiary({ method, path, query = {}, body, ifNoneMatch }: ApiRequest, account: FakeAccount) {
    const [, collection, id] = path.split('/');
    if (!COLLECTIONS.includes(collection)) return NOT_FOUND;
    if (account.role === 'editor') return refusal(403, 'forbidden', 'An editor account has no diary.');
    if (method === 'GET' && query.q) {
      const foods = [...account.records('foods'), ...this.foodTable];
      return reply(
        200,
        foods.filter(({ name }) => name.toLowerCase().includes(query.q.toLowerCase())),
      );
    }
    if (method === 'GET') {
      const records = account.records(collection, query);
      return ifNoneMatch === listTag(records) ? reply(304) : reply(200, records);
    }
    if (method === 'POST') return account.create(collection, body);
    if (method === 'PUT') return account.update(collection, id, body);
    account.remove(collection, id);
    return reply(204);
  }
}
