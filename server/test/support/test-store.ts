import { randomUUID } from 'node:crypto';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import pg from 'pg';
import type { StoreLocation } from '../../src/store/open';

export interface TestStore {
  location: StoreLocation;
  remove(): Promise<void>;
}

/** A new, empty store: a database of its own when TEST_DATABASE_URL is set, and SQLite otherwise. */
export async function createTestStore({
  onDisk = false,
  adminUrl = process.env.TEST_DATABASE_URL,
} = {}): Promise<TestStore> {
  if (adminUrl) return postgresStore(adminUrl);
  if (!onDisk) return { location: { inMemory: true }, remove: async () => {} };
  const dataDir = await mkdtemp(join(tmpdir(), 'tfr-test-'));
  return { location: { dataDir }, remove: () => rm(dataDir, { recursive: true }) };
}

export async function postgresStore(adminUrl: string): Promise<TestStore> {
  async function run(statement: string): Promise<void> {
    const admin = new pg.Client(adminUrl);
    await admin.connect();
    await admin.query(statement).finally(() => admin.end());
  }
  const name = `tfr_test_${randomUUID().replaceAll('-', '')}`;
  await run(`create database ${name}`);
  const url = new URL(adminUrl);
  url.pathname = name;
  return { location: { databaseUrl: url.href }, remove: () => run(`drop database ${name} with (force)`) };
}
