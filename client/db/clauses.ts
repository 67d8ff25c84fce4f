import { getTableColumns, sql, type Column, type SQL, type Table } from "drizzle-orm";

/** `IN` for a list of any length: it travels as one parameter. */
export function among(column: Column, values: string[]): SQL {
  return sql`${column} IN (SELECT value FROM json_each(${JSON.stringify(values)}))`;
}

/** The `set` of an upsert that takes every column from the new row, except those in `kept`. */
export function fromNewRow(table: Table, kept: string[] = []): Record<string, SQL> {
  return Object.fromEntries(
    Object.entries(getTableColumns(table))
      .filter(([key, column]) => !column.primary && !kept.includes(key))
      .map(([key, column]) => [key, sql`excluded.${sql.identifier(column.name)}`]),
  );
}
