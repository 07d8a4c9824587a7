import type { MigrationManifest } from 'redux-persist';

export interface StoredFormat {
  version: number;
  /** Step `n` turns the state of version `n - 1` into that of version `n`, without changing its argument. */
  migrations: MigrationManifest;
}

export const STORED_FORMAT: StoredFormat = {
  version: 1,
  migrations: {},
};
