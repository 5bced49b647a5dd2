import { once } from 'node:events';
import http from 'node:http';
import type { AddressInfo } from 'node:net';
import { buffer } from 'node:stream/consumers';
import { setTimeout } from 'node:timers/promises';
import { REQUEST_TIMEOUT_MS } from '../../src/services/api/shopApi';

export type NetworkFault = 'none' | 'loseRequest' | 'loseResponse' | 'delayResponse' | 'duplicateRequest';

function forwardRequest(serverAddress: string, request: http.IncomingMessage, body: Buffer) {
  return new Promise<http.IncomingMessage>((resolve, reject) => {
    http
      .request(
        serverAddress + request.url,
        { method: request.method, headers: request.headers, agent: false },
        resolve,
      )
      .on('error', reject)
      .end(body);
  });
}

/** A loopback proxy that holds each POST /sync until `selectFault` says what happens to it. */
export async function startFaultProxy(serverAddress: string, selectFault: () => Promise<NetworkFault>) {
  const proxy = http.createServer(async (request, response) => {
    const body = await buffer(request);
    const fault = request.url === '/sync' ? await selectFault() : 'none';
    if (fault === 'loseRequest') return void response.destroy();
    if (fault === 'duplicateRequest') await buffer(await forwardRequest(serverAddress, request, body));
    const serverResponse = await forwardRequest(serverAddress, request, body);
    const responseBody = await buffer(serverResponse);
    if (fault === 'loseResponse') return void response.destroy();
    if (fault === 'delayResponse') await setTimeout(REQUEST_TIMEOUT_MS + 1000);
    response.writeHead(serverResponse.statusCode!, serverResponse.headers).end(responseBody);
  });
  await once(proxy.listen(0, '127.0.0.1'), 'listening');
  return {
    address: `http://127.0.0.1:${(proxy.address() as AddressInfo).port}`,
    stop() {
      proxy.closeAllConnections();
      proxy.close();
    },
  };
}
