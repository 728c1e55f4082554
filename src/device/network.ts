import NetInfo from '@react-native-community/netinfo';
import type { Signal } from '../types/device';
import type { Http, OpenSocket } from '../types/transports';

// Left alone, the library polls a Google address to test the connection.
NetInfo.configure({ reachabilityShouldRun: () => false });

export const connected: Signal = {
  watch: listener =>
    NetInfo.addEventListener(state => listener(state.isConnected !== false)),
};

function headersOf(request: XMLHttpRequest): Map<string, string> {
  const names = request.getAllResponseHeaders().match(/^[^:\s]+/gm) ?? [];
  return new Map(
    names.map(name => [name, request.getResponseHeader(name) ?? '']),
  );
}

/**
 * React Native's `fetch` delivers each reply through a timer, and timers can
 * stall in the background. The request under it needs none.
 */
export const http: Http = (url, { method, headers, body, signal }) =>
  new Promise((resolve, reject) => {
    const request = new XMLHttpRequest();
    request.onload = () =>
      resolve({
        status: request.status,
        headers: headersOf(request),
        text: async () => request.responseText,
      });
    const fail = () => reject(new Error('The request got no reply.'));
    request.onerror = fail;
    request.ontimeout = fail;
    request.onabort = fail;
    signal.addEventListener('abort', () => request.abort());
    request.open(method, url);
    request.withCredentials = false;
    Object.entries(headers).forEach(([name, value]) =>
      request.setRequestHeader(name, value),
    );
    request.send(body);
  });

export const openSocket: OpenSocket = (url, listener) => {
  const socket = Object.assign(new WebSocket(url), {
    binaryType: 'arraybuffer',
  });
  socket.onopen = () => listener.onOpen();
  socket.onmessage = ({ data }) =>
    listener.onMessage(typeof data === 'string' ? data : new Uint8Array(data));
  socket.onclose = () => listener.onClose();
  return {
    send: text => socket.send(text),
    close() {
      socket.onopen = socket.onmessage = socket.onclose = null;
      socket.close();
    },
  };
};
