import { randomBytes } from 'node:crypto';
import pg from 'pg';

const DUPLICATE_DATABASE = '42P04';

const withDatabase = (url: string, name: string) => Object.assign(new URL(url), { pathname: `/${name}` }).href;
const nameIn = (url: string) => decodeURIComponent(new URL(url).pathname.slice(1));

async function administer(url: string, statement: string, values?: string[]) {
  const client = new pg.Client({ connectionString: withDatabase(url, 'postgres'), connectionTimeoutMillis: 10_000 });
  await client.connect().catch((cause: NodeJS.ErrnoException) => {
    throw new Error(
      `Cannot reach PostgreSQL at ${new URL(url).host} (${cause.message || cause.code}).
Start PostgreSQL, or set DATABASE_URL to one whose user may create databases:
  export DATABASE_URL=postgres://USER:PASSWORD@localhost:5432/bikeskilog_dev`,
    );
  });
  return client.query(statement, values).finally(() => client.end());
}

export async function createDatabaseIfMissing(url: string): Promise<void> {
  const { rowCount } = await administer(url, 'select from pg_database where datname = $1', [nameIn(url)]);
  if (rowCount) return;
  await administer(url, `create database ${pg.escapeIdentifier(nameIn(url))} template template0 encoding 'UTF8'`).catch(
    (error: pg.DatabaseError) => {
      if (error.code !== DUPLICATE_DATABASE) throw error;
    },
  );
}

/** An empty database on the server that `DATABASE_URL` names. */
export async function createThrowawayDatabase(): Promise<{ url: string; drop(): Promise<void> }> {
  const name = `bikeskilog_test_${randomBytes(6).toString('hex')}`;
  const url = withDatabase(process.env.DATABASE_URL!, name);
  await createDatabaseIfMissing(url);
  return { url, drop: async () => void (await administer(url, `drop database ${name} with (force)`)) };
}
