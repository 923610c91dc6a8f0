/** `npm run dev` uses this database. Tests and benchmarks make throwaway ones on the same server. */
export const DATABASE_URL = process.env.DATABASE_URL || 'postgres://postgres:postgres@localhost:5432/bikeskilog_dev';
