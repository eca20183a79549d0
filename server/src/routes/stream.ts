import { heldVersion } from '../http/access';
import type { Handle } from '../http/handle';
import { takeSocket } from '../http/take-socket';
import type { Services } from '../services';

const HEADERS = {
  'content-type': 'text/event-stream; charset=utf-8',
  'cache-control': 'no-store, no-transform',
  'x-accel-buffering': 'no',
};

export function streamRoutes(handle: Handle, { feed }: Services): void {
  handle(
    'GET /meets/:id/stream',
    async ({ meet, request, reply }) => {
      const held = heldVersion(request);
      await feed.prepareFor(meet, held);
      takeSocket(reply, HEADERS, (socket) => feed.listen(meet, socket, held));
      return reply;
    },
    { exposeHeadRoute: false },
  );
}
