// Answers the app's requests as a test says, in place of fetch. The real server's tests are in e2e/.
import AsyncStorage from '@react-native-async-storage/async-storage';
import { newEpochVersion } from '@tfr/contract/feed';
import { queryClient } from '../src/services/api/queryClient';
import { reachability } from '../src/services/api/reachability';
import { saveAddress } from '../src/services/api/serverAddress';
import { sessionLoaded } from '../src/services/api/session';

export const V0 = newEpochVersion(1_800_000_000_000);
export const refusal = (status, message = 'Refused') => ({ refusal: status, message });
/** What a Wi-Fi's sign-in page answers. */
export const portalPage = (status) => ({ refusal: status, isPage: true });

export const snapshotOf = (id, version = V0, meet = {}) => ({
  version,
  meet: { id, name: `Meet ${id}`, published: true, ...meet },
  sessions: [],
  events: [{ id: `${id}-100m` }],
  schools: [],
  athletes: [],
  entries: { [`${id}-100m`]: [] },
  results: { [`${id}-100m`]: { rows: [] } },
  standings: { men: [], women: [] },
  records: [],
  recordBreaks: [],
});

export const renaming = (from, name) => ({ type: 'patch', from, version: from + 1, meet: { name } });

function openStream(request, signal) {
  const chunks = [];
  let wake = () => {};
  const push = (chunk) => (chunks.push(chunk), wake());
  const read = async () => {
    while (chunks.length === 0) await new Promise((resolve) => (wake = resolve));
    return chunks.shift();
  };
  return {
    ...request,
    signal,
    send: (message) => push({ value: Buffer.from(`data: ${JSON.stringify(message)}\n\n`) }),
    end: () => push({ done: true }),
    body: { getReader: () => ({ read }) },
  };
}

let servers = 0;

/** A new server address, on an empty device. `answers` is keyed like "GET /meets"; no key means no answer. */
export async function scriptedServer() {
  const server = {
    address: `http://server-${++servers}:3000`,
    answers: {},
    requests: [],
    streams: [],
    streaming: true,
    openStreams: () => server.streams.filter(({ signal }) => !signal.aborted),
    count: (call) => server.requests.filter((request) => request.call === call).length,
  };
  globalThis.fetch = async (url, { method = 'GET', headers, body, signal }) => {
    const { origin, pathname, search } = new URL(url);
    const request = { call: `${method} ${pathname.slice('/api'.length)}`, origin, search, headers, body };
    server.requests.push(request);
    if (server.streaming && pathname.endsWith('/stream')) {
      server.streams.push(openStream(request, signal));
      return { ok: true, body: server.streams.at(-1).body };
    }
    const script = server.answers[request.call];
    const answer = await Promise.race([
      typeof script === 'function' ? script(request) : script,
      new Promise((_, reject) => signal.addEventListener('abort', () => reject(new Error('Aborted')))),
    ]);
    if (!answer) throw new TypeError('Network request failed');
    return {
      ok: !answer.refusal,
      status: answer.refusal ?? 200,
      headers: new Map([['content-type', answer.isPage ? 'text/html' : 'application/json']]),
      json: async () => (answer.isPage ? JSON.parse('<html>') : answer),
    };
  };
  await AsyncStorage.clear();
  queryClient.clear();
  reachability.setState(reachability.getInitialState());
  await saveAddress(server.address);
  await sessionLoaded();
  return server;
}

export const signedInAs = (name, token = `${name}-token`) => ({
  token,
  timer: { id: name, email: `${name}@example.org` },
});
