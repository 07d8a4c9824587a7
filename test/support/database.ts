import { randomBytes } from 'node:crypto';
import { Client } from 'pg';
import { reasonOf } from '../../server/faults';
import { connectionTo } from '../../server/database/connectionTo';

const SERVER_URL =
  process.env.DATABASE_URL || 'postgres://localhost:5432/postgres';

interface TestDatabase {
  url: string;
  drop(): Promise<void>;
}

async function administer(sql: string): Promise<void> {
  const client = new Client(connectionTo(SERVER_URL));
  try {
    await client.connect();
    await client.query(sql);
  } finally {
    await client.end();
  }
}

/** An empty database of its own, on the PostgreSQL server at `DATABASE_URL`. */
export async function createTestDatabase(): Promise<TestDatabase> {
  const name = `longwick_test_${randomBytes(6).toString('hex')}`;
  const address = new URL(SERVER_URL);
  await administer(
    `CREATE DATABASE ${name} TEMPLATE template0 ENCODING 'UTF8' LOCALE 'C'`,
  ).catch(error => {
    throw new Error(
      `The tests could not make a database on PostgreSQL at ${
        address.host
      } (${reasonOf(
        error,
      )}): start it, or set DATABASE_URL to a server where they may.`,
    );
  });
  address.pathname = name;
  return {
    url: address.href,
    drop: () => administer(`DROP DATABASE ${name} WITH (FORCE)`),
  };
}
