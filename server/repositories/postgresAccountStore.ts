import type { AccountStore } from '../accounts/AccountStore';
import type { Postgres } from '../database/openDatabase';
import { createCodeRepository } from './codeRepository';
import { createRecordRepository } from './recordRepository';
import { createUserRepository } from './userRepository';

export function createPostgresAccountStore(database: Postgres): AccountStore {
  return {
    codes: createCodeRepository(database),
    users: createUserRepository(database),
    records: createRecordRepository(database),
  };
}
