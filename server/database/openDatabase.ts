import noop from 'lodash/noop';
import {
  DatabaseError,
  Pool,
  TypeOverrides,
  types,
  type PoolClient,
  type QueryResultRow,
} from 'pg';
import type { Logger } from 'pino';
import { ApiError } from '../ApiError';
import { reasonOf } from '../faults';
import { connectionTo } from './connectionTo';

const DEFAULT_TIMEOUT_MS = 10_000;
const POOL_SIZE = 10;

/** SQLSTATE classes that blame the server's state, not the statement. */
const OUTAGE_CLASSES = ['08', '25', '28', '3D', '40', '53', '55', '57', '58'];

export type Query = <Row extends QueryResultRow>(
  sql: string,
  values?: unknown[],
) => Promise<Row[]>;

export interface Postgres {
  query: Query;
  transaction<T>(work: (query: Query) => Promise<T>): Promise<T>;
  close(): Promise<void>;
}

function rethrow(error: unknown): never {
  if (
    error instanceof DatabaseError &&
    !OUTAGE_CLASSES.includes(error.code?.slice(0, 2) ?? '')
  ) {
    throw error;
  }
  throw new ApiError(
    503,
    'DATABASE_UNAVAILABLE',
    'Accounts are unavailable for now. Try again shortly',
    {
      reason: reasonOf(error),
    },
  );
}

function queryOn(connection: Pool | PoolClient): Query {
  return (sql, values) =>
    connection.query(sql, values).then(result => result.rows, rethrow);
}

/** Connects on demand, so it recovers from an outage by itself. */
export function openDatabase(
  databaseUrl: string,
  logger: Logger,
  timeoutMs = DEFAULT_TIMEOUT_MS,
): Postgres {
  const parsers = new TypeOverrides();
  parsers.setTypeParser(types.builtins.INT8, Number);
  const pool = new Pool({
    ...connectionTo(databaseUrl),
    max: POOL_SIZE,
    types: parsers,
    query_timeout: timeoutMs,
    statement_timeout: timeoutMs,
    // Frees the locks of a server that vanished in the middle of a sync.
    idle_in_transaction_session_timeout: timeoutMs,
  });
  pool.on('error', error =>
    logger.warn({ reason: reasonOf(error) }, 'Lost a database connection'),
  );
  // A connection lost while in use also fails its query, which is where that is handled.
  pool.on('connect', client => client.on('error', noop));

  return {
    query: queryOn(pool),

    async transaction(work) {
      const client = await pool.connect().catch(rethrow);
      const query = queryOn(client);
      let reusable = false;
      try {
        await query('BEGIN');
        const result = await work(query);
        await query('COMMIT');
        reusable = true;
        return result;
      } catch (error) {
        // After a refusal the connection is sound. Otherwise it is closed, which rolls back too.
        if (error instanceof ApiError && error.status < 500) {
          await query('ROLLBACK');
          reusable = true;
        }
        throw error;
      } finally {
        client.release(!reusable);
      }
    },

    close: () => pool.end(),
  };
}
