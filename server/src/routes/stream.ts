import type { OutgoingHttpHeaders } from 'node:http';
import { heldVersion } from '../http/access';
import type { Handle } from '../http/handle';
import type { Services } from '../services';

export function streamRoutes(handle: Handle, { feed }: Services): void {
  handle(
    'GET /meets/:id/stream',
    async ({ meet, request, reply }) => {
      // Writing straight to the socket lets every listener share one Buffer, so the answer is not chunked.
      reply.hijack();
      const response = reply.raw;
      const { socket } = response;
      if (!socket || socket.destroyed) return reply;
      // The feed has its own way to find stalled readers, with no timer for each.
      socket.setTimeout(0);
      socket.cork();
      response.removeHeader('transfer-encoding');
      response.writeHead(200, {
        ...(reply.getHeaders() as OutgoingHttpHeaders),
        'content-type': 'text/event-stream; charset=utf-8',
        'cache-control': 'no-store, no-transform',
        'x-accel-buffering': 'no',
        connection: 'close',
      });
      response.flushHeaders();
      feed.listen(meet, socket, heldVersion(request));
      socket.uncork();
      return reply;
    },
    { exposeHeadRoute: false },
  );
}
