/** Where an address stands in signing in. Times are in milliseconds. */
export interface SignInState {
  /** When each of the last hour's codes was sent, oldest first. */
  sentAt: number[];
  code: { hash: string; expiresAt: number; triesLeft: number } | null;
}

export interface CodeRepository {
  /** Replaces an address's state, with no other change in between. Resolves with the state before. */
  change(
    addressHash: string,
    change: (state: SignInState) => SignInState,
  ): Promise<SignInState>;
  /** Forgets the addresses that were last sent a code before a time. */
  forgetBefore(time: number): Promise<void>;
}

export interface UserRepository {
  /** Makes the user if the address is new. Resolves with the user's id. */
  openSession(email: string, tokenHash: string): Promise<string>;
  userOfSession(tokenHash: string): Promise<string | null>;
  closeSession(tokenHash: string): Promise<void>;
  /** Removes the user with every session and record. */
  remove(userId: string): Promise<void>;
}

export interface RecordRow {
  id: string;
  /** The record's `updatedAt`, in milliseconds. */
  stamp: number;
  /** The value of the user's counter at this write. No two of a user's rows share one. */
  revision: number;
  /** The whole record, as JSON. */
  body: string;
}

export interface Usage {
  revision: number;
  records: number;
  bytes: number;
}

/** One user's rows, which nobody else can change while they are held. */
export interface HeldRecords {
  usage: Usage;
  find(ids: string[]): Promise<RecordRow[]>;
  /** In order of revision. */
  changedSince(revision: number, limit: number): Promise<RecordRow[]>;
  save(rows: RecordRow[], usage: Usage): Promise<void>;
}

export interface RecordRepository {
  /** Resolves once what `work` saved is durable, or with null when there is no such user. */
  hold<T>(
    userId: string,
    work: (held: HeldRecords) => Promise<T>,
  ): Promise<T | null>;
}

/** Storage alone. The rules of signing in and merging are in this folder. */
export interface AccountStore {
  codes: CodeRepository;
  users: UserRepository;
  records: RecordRepository;
}
