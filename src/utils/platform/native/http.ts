import type { Http, Socket, SocketListeners } from '../ports';

function openSocket(url: string, listeners: SocketListeners): Socket {
  const socket = new WebSocket(url);
  socket.onopen = () => listeners.onOpen();
  socket.onmessage = (event) => listeners.onMessage(String(event.data));
  // A failed connection also ends in `close`, so `error` needs no handler.
  socket.onclose = () => listeners.onClose();
  return { send: (message) => socket.send(message), close: () => socket.close() };
}

export function createHttp(baseUrl: string): Http {
  return { baseUrl, fetch: (request) => fetch(request), openSocket };
}
