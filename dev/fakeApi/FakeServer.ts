import type {
  HttpMethod,
  Page,
  PathParameters,
  QueryParameters,
  RequestBody,
  ResponseBody,
  Route,
} from '../../src/api/types';
import type { Backend } from '../../src/services/backend';
import { ApiError, ConnectionError } from '../../src/services/errors';
import type { HttpRequest } from '../../src/services/httpTransport';
import type {
  ClientEventResults,
  ClientEvents,
  ServerEvents,
} from '../../src/services/socketClient';
import { Store } from '../../src/utils/Store';

interface FakeRequest<Method extends HttpMethod, Path extends Route<Method>> {
  path: PathParameters<Method, Path>;
  query: QueryParameters<Method, Path>;
  body: RequestBody<Method, Path>;
  token: string;
}

type Handler = (input: never) => unknown;

export function createApiError(status: number, code: string, field?: string): ApiError {
  const fieldErrors = field ? [{ field, code, message: code }] : [];
  return new ApiError(status, { code, message: code, fieldErrors });
}

export function createPage<Item>(items: Item[]): Page<Item> {
  return { items, nextCursor: null, totalCount: items.length };
}

export function findRecord<Item extends { id: string }>(records: Item[], id: string): Item {
  const record = records.find(item => item.id === id);
  if (!record) {
    throw createApiError(404, 'not_found');
  }
  return record;
}

export function addRecord<Item>(records: Item[], record: Item): Item {
  records.unshift(record);
  return record;
}

export function removeRecord(records: { id: string }[], id: string): void {
  records.splice(records.indexOf(findRecord(records, id)), 1);
}

/** Typed in-memory routes and socket events. Registering a handler again replaces it. */
export class FakeServer {
  /** Every request and client event received, as "post /exams" or "answer:save". */
  readonly calls: { name: string; input: unknown }[] = [];
  readonly isReachable = new Store(true);
  private readonly handlers = new Map<string, Handler>();
  private readonly listeners = new Set<{ name: string; listener: Handler }>();
  private readonly timerCallbacks: Array<() => void> = [];

  readonly backend: Backend = {
    baseUrl: '',
    sendRequest: ({ method, route, path, query = {}, body, headers }: HttpRequest) => {
      const token = headers.Authorization?.replace('Bearer ', '');
      return this.dispatchCall(`${method} ${route}`, { path, query, body, token });
    },
    createSocket: () => ({
      isConnected: this.isReachable,
      connect: () => {},
      disconnect: () => {},
      sendEvent: (name, payload) => this.dispatchCall(name, payload),
      subscribe: (name, listener) => {
        const subscription = { name, listener };
        this.listeners.add(subscription);
        return () => this.listeners.delete(subscription);
      },
    }),
  };

  setRoute<Method extends HttpMethod, Path extends Route<Method>>(
    method: Method,
    route: Path,
    handler: (
      request: FakeRequest<Method, Path>,
    ) => ResponseBody<Method, Path> | Promise<ResponseBody<Method, Path>>,
  ): void {
    this.handlers.set(`${method} ${route}`, handler);
  }

  setEventHandler<Name extends keyof ClientEvents>(
    name: Name,
    handler: (payload: ClientEvents[Name]) => ClientEventResults[Name],
  ): void {
    this.handlers.set(name, handler);
  }

  emitEvent<Name extends keyof ServerEvents>(name: Name, payload: ServerEvents[Name]): void {
    for (const subscription of [...this.listeners].filter(candidate => candidate.name === name)) {
      subscription.listener(payload as never);
    }
  }

  /** Registers a callback that the preview runs on a timer, to emit server events. */
  addTimerCallback(callback: () => void): void {
    this.timerCallbacks.push(callback);
  }

  startEventTimer(intervalMs = 5000): void {
    setInterval(() => this.timerCallbacks.forEach(callback => callback()), intervalMs);
  }

  /** The inputs of the calls named `name`, oldest first. */
  listCalls(name: string): unknown[] {
    return this.calls.filter(call => call.name === name).map(call => call.input);
  }

  private async dispatchCall<Result>(name: string, input: unknown): Promise<Result> {
    if (!this.isReachable.getState()) {
      throw new ConnectionError('unreachable', name);
    }
    const handler = this.handlers.get(name);
    if (!handler) {
      throw new Error(`The fake API has no handler: name=${name}`);
    }
    this.calls.push({ name, input });
    // Serialising keeps the app from sharing objects with the fake's records.
    return JSON.parse(JSON.stringify((await handler(input as never)) ?? null));
  }
}
