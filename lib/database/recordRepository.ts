import { eq, getTableColumns, isNull, sql } from 'drizzle-orm';

import type { Occurrence, RecordSet } from '@/lib/planning/records';

import type { Database } from './database';
import { commitments, occurrences, profiles, syncState, type SyncStatus } from './schema';

export type RecordTable = typeof profiles | typeof commitments | typeof occurrences;

type TableRecord<Table extends RecordTable> = Omit<Table['$inferSelect'], 'syncStatus'>;

/** Returns the columns of `table` that make up its domain record. */
export function getRecordColumns<Table extends RecordTable>(
  table: Table,
): Omit<Table['_']['columns'], 'syncStatus'> {
  const { syncStatus, ...recordColumns } = getTableColumns(table);
  return recordColumns;
}

/** Reads all records except tombstones. */
export function readLiveRecords(database: Database): RecordSet {
  return {
    profiles: database
      .select(getRecordColumns(profiles))
      .from(profiles)
      .where(isNull(profiles.deletedAt))
      .all(),
    commitments: database
      .select(getRecordColumns(commitments))
      .from(commitments)
      .where(isNull(commitments.deletedAt))
      .all(),
    occurrences: readOccurrences(database),
  };
}

/** Reads years of payments as one JSON value: mapping them field by field would dominate launch. */
function readOccurrences(database: Database): Occurrence[] {
  const fields = sql.join(
    Object.entries(getRecordColumns(occurrences)).map(([key, column]) => sql`${key}, ${column}`),
    sql`, `,
  );
  const [{ json }] = database
    .select({ json: sql<string>`json_group_array(json_object(${fields}))` })
    .from(occurrences)
    .all();
  return JSON.parse(json) as Occurrence[];
}

/** Writes the user's changes and queues them for sync in one transaction. Returns them as stored. */
export function writeLocalChanges(database: Database, changes: Partial<RecordSet>): RecordSet {
  return database.transaction((transaction) => {
    const clockOffsetMs = transaction.select().from(syncState).all().at(0)?.clockOffsetMs ?? 0;
    const nowMs = Date.now() + clockOffsetMs;
    const records = {
      profiles: assignUpdatedAt(transaction, profiles, changes.profiles ?? [], nowMs),
      commitments: assignUpdatedAt(transaction, commitments, changes.commitments ?? [], nowMs),
      occurrences: assignUpdatedAt(transaction, occurrences, changes.occurrences ?? [], nowMs),
    };
    upsertRecords(transaction, records, 'dirty');
    return records;
  });
}

/** Stores `records` exactly as given, replacing the rows that have their ids. */
export function upsertRecords(
  database: Database,
  records: RecordSet,
  syncStatus: SyncStatus,
): void {
  upsertRows(database, profiles, records.profiles, syncStatus);
  upsertRows(database, commitments, records.commitments, syncStatus);
  upsertRows(database, occurrences, records.occurrences, syncStatus);
}

/** `updatedAt` always rises, so an edit wins over the version it replaces even if the clock goes back. */
function assignUpdatedAt<Row extends { id: string; updatedAt: number }>(
  database: Database,
  table: RecordTable,
  records: Row[],
  nowMs: number,
): Row[] {
  return records.map((record) => {
    const storedRows = database
      .select({ updatedAt: table.updatedAt })
      .from(table)
      .where(eq(table.id, record.id))
      .all();
    return { ...record, updatedAt: Math.max(nowMs, (storedRows.at(0)?.updatedAt ?? 0) + 1) };
  });
}

/** Binds `records` as one JSON parameter: binding each field takes longer than writing the rows. */
function upsertRows<Table extends RecordTable>(
  database: Database,
  table: Table,
  records: TableRecord<Table>[],
  syncStatus: SyncStatus,
): void {
  if (records.length === 0) return;

  const columns = Object.entries(getTableColumns(table));
  const fields = sql.join(
    columns.map(([key]) => sql`value ->> ${key}`),
    sql`, `,
  );
  const incomingValues = Object.fromEntries(
    columns.map(([key, column]) => [key, sql`excluded.${sql.identifier(column.name)}`]),
  );
  const rowsJson = JSON.stringify(records.map((record) => ({ ...record, syncStatus })));
  database
    .insert<RecordTable>(table)
    // Without a WHERE clause, SQLite would read ON CONFLICT as the start of a join condition.
    .select(sql`select ${fields} from json_each(${rowsJson}) where true`)
    .onConflictDoUpdate({ target: table.id, set: incomingValues })
    .run();
}
