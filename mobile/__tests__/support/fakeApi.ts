import { randomUUID } from 'node:crypto';
import type { ApiReply, ApiRequest, Transport } from '@/sync/api/exchange';
import type { Network } from '@/sync/platform';
import { today } from './fake/FakeAccount';
import { FakeServer } from './fake/FakeServer';
import { refusal } from './fake/replies';

export const PASSWORD = 'depot-to-terminus';

/** `'POST /sync'` matches that call and those below its path; `'POST'` or `''` match more. */
type Calls = string;

interface Fault {
  calls: Calls;
  times: number;
  act(answer: () => ApiReply, request: ApiRequest): ApiReply | Promise<ApiReply>;
}

const overTheWire = <T>(value: T): T => JSON.parse(JSON.stringify(value));

function cutOff(): never {
  throw new Error('No connection');
}

/** An in-memory server that can be set to delay, fail or refuse. A fault lasts `times` calls, or until `heal`. */
export class FakeApi extends FakeServer {
  /** Every request so far, also those that failed. */
  readonly requests: ApiRequest[] = [];
  private faults: Fault[] = [];

  /** A man of 40, 180 cm and 80 kg in the medium group, whose target is 2,600 kcal. `kg: null` gives no weight. */
  addDriver({ kg = 80, weighedOn = today(), ...profile } = {}) {
    const driver = this.addAccount(`${randomUUID().slice(0, 8)}@example.org`, PASSWORD, 'driver');
    driver.changeProfile({
      heightCm: 180,
      birthDate: `${Number(today().slice(0, 4)) - 40}-01-01`,
      gender: 'male',
      occupationGroup: 'bus',
      activityLevel: 'medium',
      changedOn: weighedOn,
      ...profile,
    });
    if (kg !== null) driver.add('weights', { date: weighedOn, kg });
    return driver;
  }

  addEditor() {
    return this.addAccount(`${randomUUID().slice(0, 8)}@example.org`, PASSWORD, 'editor');
  }

  delay(ms: number, calls: Calls = '', times = Infinity) {
    this.disturb(calls, times, (answer) => new Promise((resolve) => setTimeout(() => resolve(answer()), ms)));
  }

  /** No connection: the request never arrives. */
  fail(calls: Calls = '', times = Infinity) {
    this.disturb(calls, times, cutOff);
  }

  /** The request takes effect, but its answer never arrives. */
  loseReply(calls: Calls = '', times = 1) {
    this.disturb(calls, times, (answer) => answer() && cutOff());
  }

  refuse(
    calls: Calls,
    { status = 400, code = 'invalid', message = 'The server said no.', times = Infinity, ...more } = {},
  ) {
    this.answerWith(calls, refusal(status, code, message, more), times);
  }

  /** Refuses single writes to a collection or the `profile`, while the rest of their batch goes through. */
  refuseWrites(
    to: string,
    { code = 'invalid', message = 'The server said no.', times = Infinity, ...more } = {},
  ) {
    this.disturb('POST /sync/writes', Infinity, (_answer, request) => {
      const results = request.body.writes.map((write) =>
        (write.collection ?? write.kind) === to && times-- > 0
          ? { refusal: { code, message, ...more } }
          : this.answer({ ...request, body: { writes: [write] } }).body.results[0],
      );
      return overTheWire({ status: 200, body: { clockAheadMs: 0, results } });
    });
  }

  answerWith(calls: Calls, reply: ApiReply, times = Infinity) {
    this.disturb(calls, times, () => reply);
  }

  disturb(calls: Calls, times: number, act: Fault['act']) {
    this.faults.unshift({ calls, times, act });
  }

  heal() {
    this.faults = [];
  }

  breakStreams(status = 0) {
    const open = [...this.streams];
    this.streams.clear();
    open.forEach((stream) => stream.onBreak(status));
  }

  get openStreams() {
    return this.streams.size;
  }

  readonly transport: Transport = async (sent) => {
    const request = overTheWire(sent);
    this.requests.push(request);
    const answer = () => overTheWire(this.answer(request));
    const fault = this.faultFor(`${request.method} ${request.path}`);
    return fault ? fault.act(answer, request) : answer();
  };

  readonly openStream: Network['openStream'] = (token, listener) => {
    const status = this.faultFor('GET /events') ? 0 : this.tokens.has(token) ? 200 : 401;
    if (status === 200) this.streams.add(listener);
    void Promise.resolve().then(() =>
      status === 200 ? this.greet(listener, this.tokens.get(token)) : listener.onBreak(status),
    );
    return () => void this.streams.delete(listener);
  };

  private faultFor(call: string) {
    const fault = this.faults.find(({ calls, times }) => times > 0 && call.startsWith(calls));
    if (fault) fault.times--;
    return fault;
  }
}
