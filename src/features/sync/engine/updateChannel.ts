import { REQUEST_TIMEOUT_MS } from '../../../services/api/shopApi';
import type { Socket, SocketConnection } from '../../../services/types';

interface UpdateChannelOptions {
  socket: Socket;
  address: string;
  token: string;
  /** Called for every message. `ready` needs a sync too, for commits since the last pull. */
  onUpdate: () => void;
  onDisconnect: () => void;
}

export interface UpdateChannel {
  isReady: () => boolean;
  /** Sends the token, so call it only for a verified server. Does nothing while a connection exists. */
  open: () => void;
  close: () => void;
}

/** The WebSocket on which the server announces other devices' commits. */
export function createUpdateChannel({
  socket,
  address,
  token,
  onUpdate,
  onDisconnect,
}: UpdateChannelOptions): UpdateChannel {
  let connection: SocketConnection | undefined;
  let handshakeTimer: ReturnType<typeof setTimeout> | undefined;
  let isReady = false;

  function close(): void {
    clearTimeout(handshakeTimer);
    connection?.close();
    connection = undefined;
    isReady = false;
  }

  function open(): void {
    if (connection) return;
    connection = socket.connect(`${address.replace(/^http/, 'ws')}/updates`, {
      onOpen: () => connection?.send(JSON.stringify({ token })),
      onMessage() {
        clearTimeout(handshakeTimer);
        isReady = true;
        onUpdate();
      },
      onClose() {
        const wasReady = isReady;
        close();
        if (wasReady) onDisconnect();
      },
    });
    handshakeTimer = setTimeout(close, REQUEST_TIMEOUT_MS);
  }

  return { isReady: () => isReady, open, close };
}
