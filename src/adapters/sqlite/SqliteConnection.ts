import { type DB, open, type Scalar } from '@op-engineering/op-sqlite';

type Row = Record<string, Scalar>;

function openVerifiedFile(directory: string, fileName: string): DB {
  const database = open({ name: fileName, location: directory });
  try {
    const [result] = database.executeSync('SELECT * FROM pragma_quick_check').rows;
    if (result?.quick_check !== 'ok') {
      throw new Error(`${fileName} failed its integrity check`);
    }
    // Deleted text is overwritten, and no write-ahead log keeps a copy of it.
    database.executeSync('PRAGMA secure_delete = ON');
    database.executeSync('PRAGMA journal_mode = DELETE');
    return database;
  } catch (error) {
    database.close();
    throw error;
  }
}

/**
 * The connection that RxDB uses. RxDB caches a connection even after it has failed, so this one
 * opens its file on demand and can be closed and used again.
 */
export class SqliteConnection {
  private readonly fileName: string;
  private readonly directory: string;
  private database: DB | null = null;
  private transactionState: 'none' | 'open' | 'failed' = 'none';

  constructor(directory: string, fileName: string) {
    this.directory = directory;
    this.fileName = fileName;
  }

  executeStatement(statement: string, parameters: Scalar[]): Row[] {
    switch (statement) {
      case 'BEGIN;':
        return this.beginTransaction();
      case 'COMMIT;':
      case 'ROLLBACK;':
        return this.endTransaction(statement);
      default:
        return this.executeQuery(statement, parameters);
    }
  }

  close(): void {
    this.database?.close();
    this.database = null;
    this.transactionState = 'none';
  }

  private getDatabase(): DB {
    this.database ??= openVerifiedFile(this.directory, this.fileName);
    return this.database;
  }

  private beginTransaction(): Row[] {
    try {
      this.getDatabase().executeSync('BEGIN');
    } catch (error) {
      // RxDB retries a failed BEGIN forever, unless the message contains these words.
      throw new Error('Database is closed', { cause: error });
    }
    this.transactionState = 'open';
    return [];
  }

  private endTransaction(statement: string): Row[] {
    try {
      this.getDatabase().executeSync(statement);
    } catch (error) {
      // Closing rolls back whatever is left of the transaction.
      this.close();
      throw error;
    }
    this.transactionState = 'none';
    return [];
  }

  private executeQuery(statement: string, parameters: Scalar[]): Row[] {
    // A full disk can end the transaction, and RxDB's remaining statements would commit singly.
    if (this.transactionState === 'failed') {
      throw new Error('An earlier statement of this transaction failed');
    }
    try {
      return this.getDatabase().executeSync(statement, parameters).rows;
    } catch (error) {
      this.transactionState = this.transactionState === 'open' ? 'failed' : 'none';
      throw error;
    }
  }
}
