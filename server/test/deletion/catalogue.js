// The bundled place names belong to nobody, and are too many to scan in each test.
const TABLES = `
  SELECT c.oid::regclass::text AS name FROM pg_class c JOIN pg_namespace n ON n.oid = c.relnamespace
  WHERE c.relkind IN ('r', 'm') AND n.nspname !~ '^(pg_|information_schema)' AND c.relname NOT IN ('towns', 'postcodes')
  ORDER BY 1`;

const REFERRING_TABLES = `
  SELECT conrelid::regclass::text AS name FROM pg_constraint WHERE confrelid = $1::regclass
  UNION
  SELECT table_name FROM information_schema.columns WHERE table_schema = 'public' AND column_name ~ $2`;

/** The tables, in any schema, with a row that contains one of `texts` in any column and letter case. */
export const findTablesContaining = async ({ db }, texts) => {
  const { rows: tables } = await db.query(TABLES);
  const searches = tables.map(({ name }) => `SELECT '${name}' AS name FROM ${name} t WHERE t::text ILIKE ANY($1)`);
  const { rows } = await db.query(searches.join(" UNION "), [texts.map((text) => `%${text}%`)]);
  return rows.map(({ name }) => name).sort();
};

/** The tables with a foreign key to `table`, or with a column whose name matches `columnPattern`. */
export const findReferringTables = async ({ db }, table, columnPattern) =>
  (await db.query(REFERRING_TABLES, [table, columnPattern])).rows.map(({ name }) => name);
