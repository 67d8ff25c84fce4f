import { Mutex } from "async-mutex";
import { drizzle, type SqliteRemoteDatabase } from "drizzle-orm/sqlite-proxy";

import { dropTables, migrate } from "./migrations";

export type SqlValue = string | number | Uint8Array | null;

/** One open SQLite connection. */
export interface Connection {
  /** Runs one statement and gives its rows, each as an array of values. */
  query(sql: string, params: SqlValue[]): Promise<unknown[]>;
  close(): Promise<void>;
}

export type Sql = Pick<
  SqliteRemoteDatabase,
  "select" | "insert" | "update" | "delete" | "run" | "values"
>;

/**
 * Gives the connection to one piece of work at a time. A connection sees its own unfinished
 * transaction, so reads have to queue as well as writes.
 */
export class Database {
  private readonly sql: SqliteRemoteDatabase;
  private readonly turn = new Mutex();
  private readonly listeners = new Set<() => void>();

  constructor(private readonly connection: Connection) {
    this.sql = drizzle(async (text, params) => ({ rows: await connection.query(text, params) }));
  }

  read<Result>(work: (db: Sql) => Promise<Result>): Promise<Result> {
    return this.turn.runExclusive(() => work(this.sql));
  }

  /** Runs `work` as one transaction. */
  async write(work: (db: Sql) => Promise<void>): Promise<void> {
    await this.turn.runExclusive(() => this.sql.transaction(work));
    this.listeners.forEach((listener) => listener());
  }

  /**
   * Empties the database down to the bytes of its file. Until `whileEmpty` is done it looks new, so
   * if the app is closed midway it starts afresh.
   */
  wipe(whileEmpty: () => Promise<void>): Promise<void> {
    return this.turn.runExclusive(async () => {
      await this.sql.transaction(dropTables);
      try {
        await this.connection.query("VACUUM", []);
      } finally {
        await whileEmpty();
        await this.sql.transaction(migrate);
      }
    });
  }

  /** Calls `listener` after each write, until the returned function is called. */
  onWrite(listener: () => void): () => void {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  }
}
