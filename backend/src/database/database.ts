import { CamelCasePlugin, Kysely, PostgresDialect, type Transaction } from 'kysely';
import pg from 'pg';

import type { Tables } from './schema';

/** The database or one of its transactions. */
export type Queryable = Kysely<Tables>;
export type DatabaseTransaction = Transaction<Tables>;

export function createPool(config: pg.PoolConfig): pg.Pool {
  const types = new pg.TypeOverrides();
  // Revisions, counts and byte totals stay far below 2^53.
  types.setTypeParser(pg.types.builtins.INT8, Number);
  const pool = new pg.Pool({ ...config, types, keepAlive: true });
  // A lost connection rejects its query and leaves the pool. It also emits 'error', which would
  // end the process without a listener.
  const ignoreError = () => undefined;
  pool.on('error', ignoreError);
  pool.on('connect', (client) => client.on('error', ignoreError));
  return pool;
}

/** The query builder, with its `pool` for prepared statements. `destroy()` closes both. */
export class Database extends Kysely<Tables> {
  readonly pool: pg.Pool;

  constructor(readonly poolConfig: pg.PoolConfig) {
    const pool = createPool(poolConfig);
    super({ dialect: new PostgresDialect({ pool }), plugins: [new CamelCasePlugin()] });
    this.pool = pool;
  }

  override async destroy(): Promise<void> {
    await super.destroy();
    // Kysely ends the pool only if it has run a query itself.
    if (!this.pool.ending) await this.pool.end();
  }
}
