import { once } from 'node:events';
import { createServer, type IncomingMessage } from 'node:http';
import type { AddressInfo } from 'node:net';
import { text } from 'node:stream/consumers';
import { setTimeout as delay } from 'node:timers/promises';
import type { FeedItem } from '../../src/services/api/types';
import { createDeviceRegistry } from './deviceRegistry';
import { HttpError } from './HttpError';
import { createRecordStore } from './recordStore';

export type FakeServer = Awaited<ReturnType<typeof startFakeServer>>;

/** An in-memory shop server on loopback, with the health, pair, sync, entitlement-count and feed routes. */
export async function startFakeServer({ now = '2027-01-10T05:30:00.000Z' } = {}) {
  const state = {
    now,
    /** Drops each connection without handling its request. */
    isOffline: false,
    /** Delays each response to an authenticated request, after that request has taken effect. */
    delayMs: 0,
    /** Treats every device as removed. */
    isRefusing: false,
    feedItems: [] as FeedItem[],
  };
  const requests: { route: string; hasToken: boolean }[] = [];
  const getNowMs = () => Date.parse(state.now);
  const registry = createDeviceRegistry(getNowMs);
  const records = createRecordStore();

  function handleRequest(request: IncomingMessage, body: string) {
    const { pathname, searchParams } = new URL(request.url!, 'http://127.0.0.1');
    const route = `${request.method} ${pathname}`;
    const serverTime = state.now;
    requests.push({ route, hasToken: Boolean(request.headers.authorization) });
    if (route === 'GET /health')
      return { service: 'mekiki', protocolVersion: 1, shopId: registry.getShopId(), serverTime };
    if (route === 'POST /pair') return registry.pairDevice(JSON.parse(body));
    const device = registry.findDevice(request.headers.authorization);
    if (!device || state.isRefusing) throw new HttpError(401, 'device_not_registered');
    switch (route) {
      case 'POST /sync':
        return { ...records.sync(JSON.parse(body), device, getNowMs()), serverTime };
      case 'GET /entitlement-count':
        return { count: records.listChanges().filter(({ fields }) => fields.countsTowardLimit).length };
      case 'GET /feed':
        return state.feedItems.filter(({ kind }) => kind === searchParams.get('kind'));
      default:
        throw new HttpError(404, 'not_found');
    }
  }

  function buildResponse(request: IncomingMessage, body: string) {
    try {
      return { status: 200, body: handleRequest(request, body) };
    } catch (error) {
      if (!(error instanceof HttpError)) throw error;
      const { status, code, message, refusals } = error;
      return { status, body: { code, message, refusals, serverTime: state.now } };
    }
  }

  const server = createServer(async (request, response) => {
    const requestBody = await text(request).catch(() => null);
    if (requestBody === null || state.isOffline) return void request.socket.destroy();
    const { status, body } = buildResponse(request, requestBody);
    if (state.delayMs > 0 && request.headers.authorization)
      await delay(state.delayMs, undefined, { ref: false });
    response.writeHead(status, { 'Content-Type': 'application/json' }).end(JSON.stringify(body));
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');

  return {
    address: `http://127.0.0.1:${(server.address() as AddressInfo).port}`,
    state,
    requests,
    listChanges: records.listChanges,
    createSetupCode: async () => registry.createCode('parent'),
    createPairingCode: async () => registry.createCode('child'),
    async stop() {
      server.close();
      server.closeAllConnections();
      await once(server, 'close');
    },
  };
}
