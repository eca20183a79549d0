// Real meets are not part of the repository. They are read in place, from a folder beside it.
import { existsSync, readdirSync, readFileSync } from 'node:fs';
import { fileURLToPath, pathToFileURL } from 'node:url';

export const SHARED_DIR = fileURLToPath(new URL('../../../../shared', import.meta.url));
export const hasRealMeets = existsSync(`${SHARED_DIR}/meets`);

if (!hasRealMeets && process.env.CI_REQUIRE_SHARED === '1') {
  throw new Error(`CI_REQUIRE_SHARED is set, but there are no real meets in ${SHARED_DIR}`);
}

export const realMeetNames: string[] = hasRealMeets
  ? readdirSync(`${SHARED_DIR}/meets`).flatMap((file) => (file.endsWith('.json') ? file.slice(0, -5) : []))
  : [];

export const readRealMeet = (name: string) =>
  JSON.parse(readFileSync(`${SHARED_DIR}/meets/${name}.json`, 'utf8'));

const tool = (file: string) => import(/* @vite-ignore */ pathToFileURL(`${SHARED_DIR}/tools/${file}`).href);

export interface LoadedMeet {
  meetId: string;
  /** How many figures were held against the published ones, and those that differ. */
  compared: number;
  faults: string[];
}

/** Enters and publishes a real meet through the API, dated today, as the timer whose token is given. */
export async function loadRealMeet(url: string, token: string, name: string): Promise<LoadedMeet> {
  const [{ client }, { checkMeet }] = await Promise.all([tool('api-client.mjs'), tool('real-meets.mjs')]);
  const timer = client(url, token);
  let meetId = '';
  async function create(path: string, fields: object): Promise<string> {
    const id = await timer.create(path, fields);
    if (path === '/meets') meetId = id;
    return id;
  }
  const tally = await checkMeet({ ...timer, create }, name, readRealMeet(name));
  return { meetId, ...tally };
}
