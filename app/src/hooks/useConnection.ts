import { useShallow } from 'zustand/react/shallow';
import { reachability } from '../services/api/reachability';
import type { ConnectionState } from '../services/feed/meetSync';
import { meetLinks } from '../services/feed/openMeets';

export interface Connection {
  state: ConnectionState;
  /** When what is on show was last current. Null while live, and when nothing was ever fetched. */
  updatedAt: number | null;
}

const LIVE: Connection = { state: 'live', updatedAt: null };

/** The connection of this meet, else of the meet on screen, else of the server. */
export function useConnection(meetId?: string): Connection {
  const onNetwork = reachability((now) => now.onNetwork);
  const server = reachability(
    useShallow(({ reachable, answeredAt }): Connection =>
      reachable ? LIVE : { state: 'offline', updatedAt: answeredAt },
    ),
  );
  const meet = meetLinks(
    useShallow(({ byMeet, onScreen }): Connection | undefined => {
      const link = byMeet[meetId ?? onScreen ?? ''];
      if (!link || link.state === 'live') return link && LIVE;
      return { state: onNetwork ? link.state : 'offline', updatedAt: link.updatedAt };
    }),
  );
  return meet ?? server;
}
