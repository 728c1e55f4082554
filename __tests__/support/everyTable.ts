import { TABLES } from '../../src/database/tables';

/** All stored rows, by table, in an order that does not depend on their arrival. */
export async function everyTable(database) {
  const tables = {};
  for (const { name } of Object.values(TABLES).flat()) {
    tables[name] = await database.sql.query(
      `SELECT * FROM ${name} ORDER BY 1, 2`,
    );
  }
  return tables;
}
