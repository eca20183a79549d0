import { z } from 'zod';

const given = <Value extends z.ZodType>(value: Value): z.ZodType<z.output<Value>> =>
  z.preprocess((text) => text || undefined, value);

const environment = z.object({
  PORT: given(z.coerce.number().int().min(0).max(65_535).default(3000)),
  HOST: given(z.string().default('127.0.0.1')),
  DATA_DIR: given(z.string().default('data')),
  DATABASE_URL: given(z.string().optional()),
  WEB_DIR: given(z.string().optional()),
  TRUST_PROXY: given(z.string().optional()),
});

export interface Settings {
  port: number;
  host: string;
  dataDir: string;
  databaseUrl?: string;
  webDir?: string;
  /** The addresses or ranges of proxies whose X-Forwarded-For is believed, separated by commas. */
  trustProxy?: string;
}

export function readSettings(variables: NodeJS.ProcessEnv = process.env): Settings {
  const { data, error } = environment.safeParse(variables);
  if (error) throw new Error(`A setting is wrong:\n${z.prettifyError(error)}`);
  return {
    port: data.PORT,
    host: data.HOST,
    dataDir: data.DATA_DIR,
    databaseUrl: data.DATABASE_URL,
    webDir: data.WEB_DIR,
    trustProxy: data.TRUST_PROXY,
  };
}
