import type { RealtimeEvent } from '../../src/domain/api';

/** An in-process `/ws`, which accepts any token and answers pings while `isResponding`. */
export class FakeWebSocketServer {
  isResponding = true;
  readonly sockets = [];

  createWebSocket = (url: string) => {
    const socket = {
      url,
      close: jest.fn(),
      send: jest.fn(message => {
        if (this.isResponding) {
          this.sendEvent({ type: JSON.parse(message).type === 'ping' ? 'pong' : 'ready' });
        }
      }),
    };
    this.sockets.push(socket);
    Promise.resolve().then(() => socket.onopen?.());
    return socket;
  };

  sendEvent(event: RealtimeEvent) {
    this.sockets.at(-1).onmessage?.({ data: JSON.stringify(event) });
  }

  closeConnection(code = 1006) {
    this.sockets.at(-1).onclose?.({ code });
  }
}
