import type { ApiTransport } from '@/lib/services/sync';

export function createApiTransport(apiUrl: string): ApiTransport {
  const baseUrl = apiUrl.replace(/\/$/, '');
  return {
    baseUrl,
    sendRequest: (request) => fetch(request),
    openSocket(path, { firstMessage, onMessage, onClose }) {
      const socket = new WebSocket(baseUrl.replace(/^http/, 'ws') + path);
      socket.onopen = () => socket.send(firstMessage);
      socket.onmessage = onMessage;
      socket.onclose = ({ code }) => onClose(code);
      return () => {
        socket.onopen = null;
        socket.onmessage = null;
        socket.onclose = null;
        socket.close();
      };
    },
  };
}
