import type { OutgoingHttpHeaders } from 'node:http';
import type { Handle } from '../http/handle';
import type { Services } from '../services';

export function streamRoutes(handle: Handle, { feed, meets }: Services): void {
  handle(
    'GET /meets/:id/stream',
    async ({ meet, request, reply }) => {
      const lastEventId = request.headers['last-event-id'];
      const held = lastEventId ? Number(lastEventId) : undefined;
      // The listener may come from a process that is a step ahead of this one.
      const latest = held !== undefined && held > meet.version ? await meets.catchUp(meet.id) : meet;

      // Writing straight to the socket lets every listener share one Buffer, so the answer is not chunked.
      reply.hijack();
      const response = reply.raw;
      const { socket } = response;
      if (!socket || socket.destroyed) return reply;
      response.removeHeader('transfer-encoding');
      response.writeHead(200, {
        ...(reply.getHeaders() as OutgoingHttpHeaders),
        'content-type': 'text/event-stream; charset=utf-8',
        'cache-control': 'no-store, no-transform',
        'x-accel-buffering': 'no',
        connection: 'close',
      });
      response.flushHeaders();
      feed.listen(latest ?? meet, socket, held);
      return reply;
    },
    { exposeHeadRoute: false },
  );
}
