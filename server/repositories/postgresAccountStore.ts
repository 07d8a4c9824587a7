import type { AccountStore } from '../accounts/AccountStore';
import type { Database } from '../database/openDatabase';
import { createCodeRepository } from './codeRepository';
import { createRecordRepository } from './recordRepository';
import { createUserRepository } from './userRepository';

export function createPostgresAccountStore(database: Database): AccountStore {
  return {
    codes: createCodeRepository(database),
    users: createUserRepository(database),
    records: createRecordRepository(database),
  };
}
