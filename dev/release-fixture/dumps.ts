/** Writes databases as SQL. An empty table is an error, because no upgrade test would cover it. */
import { execFileSync } from 'node:child_process';
import { DatabaseSync } from 'node:sqlite';

function buildEmptyTableError(tableName: string): Error {
  return new Error(`Table ${tableName} is empty. Add rows to it in dev/release-fixture/.`);
}

function dumpTable(database: DatabaseSync, tableName: string): string {
  const selectTexts = (sql: string): string[] =>
    database
      .prepare(sql)
      .all()
      .map(({ text }) => String(text));
  const literals = selectTexts(`select name as text from pragma_table_info('${tableName}')`)
    .map((columnName) => `quote("${columnName}")`)
    .join(` || ',' || `);
  const rows = selectTexts(`select '(' || ${literals} || ')' as text from "${tableName}"`);
  if (rows.length === 0) throw buildEmptyTableError(tableName);
  return `insert into "${tableName}" values\n${rows.join(',\n')}`;
}

/** The triggers come before the rows, and so fill the search indexes. */
export function dumpPhoneDatabase(databasePath: string): string {
  const database = new DatabaseSync(databasePath, { readOnly: true });
  const objects = database
    .prepare(
      `select object.name, object.sql, list.type from sqlite_schema object
       left join pragma_table_list list on list.name = object.name
       where object.name not like 'sqlite%' and list.type is not 'shadow'`,
    )
    .all();
  const statements = [
    `pragma user_version = ${database.prepare('pragma user_version').get()?.user_version}`,
    ...objects.map(({ sql }) => String(sql).replace(/\s+/g, ' ')),
    ...objects
      .filter(({ type }) => type === 'table')
      .map(({ name }) => dumpTable(database, String(name))),
  ];
  database.close();
  return statements.map((statement) => `${statement};\n`).join('');
}

export function dumpServerDatabase(databaseUrl: string): string {
  const dump = execFileSync('pg_dump', ['--no-owner', '--no-privileges', databaseUrl], {
    encoding: 'utf8',
  });
  const emptyTableName = /^COPY (\S+) .*\n\\\.$/m.exec(dump)?.[1];
  if (emptyTableName) throw buildEmptyTableError(emptyTableName);
  // Comments and blank lines only add size. Older versions of psql do not know `\restrict`.
  return dump.replace(/^(--.*|\\(un)?restrict .*|)\n/gm, '');
}
