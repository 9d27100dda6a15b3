export type SqlValue = string | number | null;

/** One SQLite connection. Callers serialize their use of it. */
export type SqlConnection = {
  /** Runs one statement and returns its rows as arrays of column values. */
  execute(sql: string, params?: readonly SqlValue[]): Promise<SqlValue[][]>;
  close(): Promise<void>;
};

export type DatabaseService = {
  /** Opens or creates the database, encrypted with `hexKey` (64 hexadecimal digits). */
  open(name: string, hexKey: string): Promise<SqlConnection>;
  exists(name: string): Promise<boolean>;
  remove(name: string): Promise<void>;
  /** Renames a database whose key is lost, so that a new one can take its name. */
  archive(name: string): Promise<void>;
};
