import type pg from 'pg';

const LOCK_QUERY = 'select pg_try_advisory_lock(hashtextextended($1, 0)) as "isSuccess"';
const UNLOCK_QUERY = 'select pg_advisory_unlock(hashtextextended($1, 0)) as "isSuccess"';

/**
 * Takes a PostgreSQL advisory lock, which is released at once if the process is killed. Resolves with the function that
 * releases it, or with null if another session holds it.
 */
export async function tryAcquireLock(pool: pg.Pool, key: string): Promise<(() => Promise<void>) | null> {
  const client = await pool.connect();

  async function runQuery(query: string): Promise<boolean> {
    try {
      return (await client.query<{ isSuccess: boolean }>(query, [key])).rows[0].isSuccess;
    } catch (error) {
      // Destroys the connection, so that it cannot return to the pool with the lock held.
      client.release(true);
      throw error;
    }
  }

  if (!(await runQuery(LOCK_QUERY))) {
    client.release();
    return null;
  }
  return async () => {
    await runQuery(UNLOCK_QUERY);
    client.release();
  };
}
