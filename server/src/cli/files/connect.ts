import { ApiError, createClient, type ApiClient } from '@tfr/contract/client';
import { Option, type Command } from 'commander';
import { askPassword } from '../ask-password';

export interface ServerFlags {
  url: string;
  email: string;
  meet?: string;
}

export interface Connection {
  api: ApiClient;
  meet: { id: string; name: string };
}

const TIMEOUT_MS = 30_000;

export const withServerFlags = (command: Command): Command =>
  command
    .addOption(
      new Option('--url <address>', "the server's address")
        .env('SERVER_URL')
        .default('http://127.0.0.1:3000'),
    )
    .addOption(
      new Option('--email <email>', "the timer's e-mail address").env('TIMER_EMAIL').makeOptionMandatory(),
    )
    .option('--meet <meet>', "the meet's name, id or link; needed if you have several")
    .addHelpText('after', '\nThe password comes from TIMER_PASSWORD, a prompt or standard input.');

export const timerPassword = async (): Promise<string> => process.env.TIMER_PASSWORD ?? askPassword();

/** No answer came, or the server cannot serve just now. Trying again may work. */
export class Unreachable extends Error {}

const fetchFromServer: typeof fetch = async (url, options) => {
  const { origin } = new URL(String(url));
  const response = await fetch(url, { ...options, signal: AbortSignal.timeout(TIMEOUT_MS) }).catch(
    () => undefined,
  );
  // The whole body is read here, so that a connection lost halfway counts as lost.
  const body = await response?.arrayBuffer().catch(() => undefined);
  if (!response || !body) throw new Unreachable(`No answer from ${origin}`);
  if ([408, 429, 502, 503, 504].includes(response.status))
    throw new Unreachable(`${origin} answered ${response.status}`);
  return new Response(body, response);
};

export async function connect(
  { url, email, meet: wanted }: ServerFlags,
  password: string,
): Promise<Connection> {
  if (!/^https?:\/\//.test(url) || !URL.canParse(url))
    throw new Error(`"${url}" is not an address like https://results.example.org`);
  const settings = { baseUrl: url.replace(/\/+$/, ''), fetch: fetchFromServer };
  const { token } = await createClient(settings)('POST /auth/login', { body: { email, password } });
  const api = createClient({ ...settings, token });

  const { meets } = await api('GET /timer/meets', {});
  const matches = meets.filter(
    ({ id, name }) => !wanted || wanted.includes(id) || name.toLowerCase() === wanted.toLowerCase(),
  );
  const [meet, rival] = matches;
  if (meet && !rival) return { api, meet };
  if (!meets.length) throw new Error(`${email} has no meet; make one in the app first`);
  const list = (rival ? matches : meets).map(({ id, name, startDate }) => `  ${id}  ${startDate}  ${name}`);
  throw new Error(
    [`${rival ? 'Say which meet' : `No meet is "${wanted}". Choose one`} with --meet:`, ...list].join('\n'),
  );
}

export const isSignedOut = (error: unknown): boolean => error instanceof ApiError && error.status === 401;
