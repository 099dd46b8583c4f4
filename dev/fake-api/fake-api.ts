import { createAdapter } from './adapter';
import { type FakeApiError, NETWORK_ERROR } from './errors';
import { buildDefaultData, routes } from './routes';
import type { FakeData, FakeRequest, OperationId, RouteHandler } from './types';

/** An in-memory API that stores and returns entities. It validates and derives nothing. */
export class FakeApi {
  readonly data: FakeData;
  readonly adapter = createAdapter((id, request) => this.dispatchRequest(id, request));

  private readonly requests: { operationId: OperationId; request: unknown }[] = [];
  private readonly handlerOverrides = new Map<OperationId, unknown>();
  private readonly responseDelays = new Map<OperationId, Promise<void>>();

  constructor(
    data: Partial<FakeData> | undefined,
    private readonly isReachable: () => boolean,
  ) {
    // Handlers mutate the data, and tests share fixtures.
    this.data = JSON.parse(JSON.stringify({ ...buildDefaultData(), ...data }));
  }

  getRequests<Id extends OperationId>(operationId: Id): FakeRequest<Id>[] {
    return this.requests
      .filter((entry) => entry.operationId === operationId)
      .map((entry) => entry.request as FakeRequest<Id>);
  }

  /** Replaces an operation's handler until `restore` is called. */
  respond<Id extends OperationId>(operationId: Id, handler: RouteHandler<Id>): void {
    this.handlerOverrides.set(operationId, handler);
  }

  /** Fails an operation with `error` until `restore` is called. */
  fail(operationId: OperationId, error: FakeApiError): void {
    this.respond(operationId, () => {
      throw error;
    });
  }

  restore(operationId: OperationId): void {
    this.handlerOverrides.delete(operationId);
  }

  /** Handles requests at once, but delays their responses until the returned function is called. */
  delay(operationId: OperationId): () => void {
    let resolveDelay: () => void;
    this.responseDelays.set(operationId, new Promise((resolve) => (resolveDelay = resolve)));
    return () => {
      this.responseDelays.delete(operationId);
      resolveDelay();
    };
  }

  private async dispatchRequest<Id extends OperationId>(operationId: Id, request: unknown) {
    if (!this.isReachable()) {
      throw NETWORK_ERROR;
    }
    this.requests.push({ operationId, request });
    const handler = this.handlerOverrides.get(operationId) ?? routes[operationId]?.handleRequest;
    try {
      return structuredClone((handler as RouteHandler<Id>)(request as FakeRequest<Id>, this.data));
    } finally {
      await this.responseDelays.get(operationId);
    }
  }
}
