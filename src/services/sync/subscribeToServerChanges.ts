import { io } from 'socket.io-client';

/**
 * Calls `listener` when the server reports a change, and on each connection, since events sent
 * while disconnected are not replayed. Returns the function that disconnects.
 */
export function subscribeToServerChanges(
  apiUrl: string,
  token: string,
  listener: () => void,
): () => void {
  const socket = io(apiUrl, {
    transports: ['websocket'],
    auth: { token },
    forceNew: true,
    reconnectionDelayMax: 30_000,
  });
  socket.on('connect', listener);
  socket.on('changed', listener);
  return () => socket.disconnect();
}
