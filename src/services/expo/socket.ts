import type { Socket } from '../types';

/** `WebSocketClass` replaces the global `WebSocket` in a runtime that lacks it. */
export function createSocket(WebSocketClass?: typeof WebSocket): Socket {
  return {
    connect(url, { onOpen, onMessage, onClose }) {
      const webSocket = new (WebSocketClass ?? WebSocket)(url);
      webSocket.onopen = onOpen;
      webSocket.onmessage = onMessage;
      webSocket.onclose = onClose;
      // A close event follows every error.
      webSocket.onerror = () => undefined;
      return {
        send: (text) => webSocket.send(text),
        close() {
          webSocket.onopen = webSocket.onmessage = webSocket.onclose = null;
          webSocket.close();
        },
      };
    },
  };
}
