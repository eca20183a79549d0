import type { FastifyReply } from 'fastify';
import type { OutgoingHttpHeaders } from 'node:http';
import type { Socket } from 'node:net';
import { poolWrites } from './pooled-writes';

const ignore = (): void => undefined;

/**
 * Answers with these headers and a body that lasts as long as the socket, which `use` is given. Writing straight
 * to it lets all listeners share one Buffer, so the body is not chunked.
 */
export function takeSocket(
  reply: FastifyReply,
  headers: OutgoingHttpHeaders,
  use: (socket: Socket) => void,
): void {
  const response = reply.hijack().raw;
  const { socket } = response;
  if (!socket || socket.destroyed) return;

  poolWrites(socket);
  // Ending the response frees it and its request, most of a listener's memory. Node would hang up too.
  socket.destroySoon = ignore;
  // Nothing that follows on this socket is a request.
  socket.removeAllListeners('data').on('data', ignore).setTimeout(0);
  response.removeHeader('transfer-encoding');
  response.writeHead(200, {
    ...(reply.getHeaders() as OutgoingHttpHeaders),
    ...headers,
    connection: 'close',
  });
  socket.cork();
  response.flushHeaders();
  use(socket);
  response.end();
  socket.uncork();
}
