import type { Socket } from '../types';

/** `WebSocketClass` is the global `WebSocket`, which Node 20 lacks. */
export function createSocket(WebSocketClass: typeof WebSocket): Socket {
  return {
    connect(url, { onOpen, onMessage, onClose }) {
      const webSocket = new WebSocketClass(url);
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
