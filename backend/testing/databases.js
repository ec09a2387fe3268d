import { randomUUID } from 'node:crypto';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import pg from 'pg';

const serverUrl = process.env.TEST_DATABASE_URL;

/** `npm test` sets TEST_DATABASE_URL where it finds PostgreSQL, and says so where it does not. */
export const ENGINES = serverUrl ? ['sqlite', 'postgres'] : ['sqlite'];

async function onServer(sql) {
  const client = new pg.Client(serverUrl);
  await client.connect();
  await client.query(sql).finally(() => client.end());
}

/** An empty place on disk for a club. `env` holds the settings that point at it. */
export async function createSandbox(engine = 'sqlite') {
  const folder = await mkdtemp(path.join(tmpdir(), 'pharmacy-club-'));
  const env = { DATA_DIR: path.join(folder, 'data'), DATABASE_URL: '' };
  const name = `club_${randomUUID().replaceAll('-', '')}`;
  if (engine === 'postgres') {
    await onServer(`create database ${name}`);
    env.DATABASE_URL = Object.assign(new URL(serverUrl), { pathname: name }).href;
  }
  return {
    folder,
    env,
    async remove() {
      await rm(folder, { recursive: true, force: true });
      if (engine === 'postgres') await onServer(`drop database ${name} with (force)`);
    },
  };
}
