import type { ApiReply, ApiRequest, Transport } from '@/sync/api/exchange';
import { drain } from '../support/Phone';
import type { Fault } from './schedules';

const error = (status: number, code: string, more = {}) => ({
  status,
  body: { error: { code, message: code } },
  ...more,
});

/** What comes back in place of the server's own answer. Null is no answer at all. */
const REPLIES: Partial<Record<Fault, ApiReply | null>> = {
  lostReply: null,
  timeout: null,
  timeoutThenArrives: null,
  tooManyRequests: error(429, 'too_many_requests', { retryAfter: '20' }),
  refusal: error(400, 'invalid'),
  serverError: error(500, 'server_error'),
  serverErrorAfterCommit: { status: 502, body: '<h1>Bad Gateway</h1>' },
  portalPage: { status: 200, body: '<h1>Accept the terms of this Wi-Fi</h1>' },
  portal401: { status: 401, body: '<h1>Log in to this Wi-Fi</h1>' },
  proxy404: { status: 404, body: { message: 'no route' } },
};

const refuseEach = (writes) => ({
  status: 200,
  body: { clockAheadMs: 0, results: writes.map(() => ({ refusal: REPLIES.refusal.body.error })) },
});

const REACH_THE_SERVER: (Fault | undefined)[] = [
  undefined,
  'lostReply',
  'serverErrorAfterCommit',
  'signedOut',
];

/** One device's network. Nothing moves until it is carried, which makes a schedule repeat exactly. */
export class Wire {
  online = true;
  private faults: { fault: Fault; times: number; onReads: boolean }[] = [];
  private readonly hops: (() => unknown)[] = [];
  private readonly late: ApiRequest[] = [];

  constructor(
    private readonly server: Transport,
    private readonly count: (event: string) => void,
  ) {}

  addFault({ fault, times, onReads }) {
    this.faults.push({ fault, times: fault === 'signedOut' ? 1 : times, onReads });
  }

  heal() {
    this.online = true;
    this.faults = [];
  }

  readonly transport: Transport = (request) =>
    new Promise((resolve, reject) => {
      this.hops.push(async () => {
        const reply = this.online ? await this.arrive(request) : null;
        this.hops.push(() => (reply ? resolve(reply) : reject(new Error('No answer'))));
      });
    });

  /** Takes requests to the server and replies back, one at a time. */
  async carry(limit = Infinity) {
    await drain();
    for (let hop = 0; hop < limit && this.hops.length > 0; hop++) {
      await this.hops.shift()();
      await drain();
    }
  }

  /** Requests that the device gave up on reach the server after all. */
  async deliverLate() {
    for (const request of this.late.splice(0)) await this.server(request);
  }

  private async arrive(request: ApiRequest) {
    const isRead = request.method === 'GET' || request.path === '/sync/check';
    const planned = this.faults.find(({ times, onReads }) => times > 0 && (onReads || !isRead));
    const fault = planned?.fault;
    if (planned) {
      planned.times--;
      this.count(fault);
    }
    if (fault === 'signedOut')
      await this.server({ method: 'POST', path: '/auth/logout', token: request.token });
    if (fault === 'timeoutThenArrives') this.late.push(request);
    const reply = REACH_THE_SERVER.includes(fault) ? await this.server(request) : null;
    if (fault === 'refusal' && request.body?.writes) return refuseEach(request.body.writes);
    return fault in REPLIES ? REPLIES[fault] : reply;
  }
}
