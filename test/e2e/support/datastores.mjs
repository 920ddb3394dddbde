import { randomBytes } from 'node:crypto';
import { userInfo } from 'node:os';

import { createClient } from '@redis/client';
import pg from 'pg';

const {
  POSTGRES_URL = 'postgres://127.0.0.1:5432/postgres?sslmode=disable',
  REDIS_URL = 'redis://127.0.0.1:6379',
} = process.env;

// pg takes its default from $USER, which a container may not set.
pg.defaults.user ??= userInfo().username;

async function dropDatabase(name) {
  const client = new pg.Client(POSTGRES_URL);
  await client.connect();
  await client.query(`DROP DATABASE IF EXISTS ${name} WITH (FORCE)`).finally(() => client.end());
}

async function deleteRedisNamespace(namespace) {
  const client = await createClient({
    url: REDIS_URL,
    socket: { reconnectStrategy: false },
  }).connect();
  for await (const keys of client.scanIterator({ MATCH: `*${namespace}*`, COUNT: 1000 })) {
    await Promise.all(keys.map(key => client.del(key)));
  }
  // asynq lists the queues of every namespace in one set.
  const queues = await client.sMembers('asynq:queues');
  for (const queue of queues.filter(name => name.startsWith(namespace))) {
    await client.sRem('asynq:queues', queue);
  }
  await client.close();
}

/** Names a throwaway database and Redis namespace, which the Go dev server creates. */
export function reserveDatastores() {
  const name = `kosong_e2e_${randomBytes(6).toString('hex')}`;
  const databaseUrl = new URL(POSTGRES_URL);
  databaseUrl.pathname = name;
  return {
    environment: { DATABASE_URL: databaseUrl.href, REDIS_URL, REDIS_NAMESPACE: name },
    remove: () => Promise.all([dropDatabase(name), deleteRedisNamespace(name)]),
  };
}
