export const API_PORT = process.env.E2E_API_PORT ?? '4090';
export const APP_PORT = process.env.E2E_APP_PORT ?? '8190';
export const API_URL = `http://localhost:${API_PORT}`;
export const APP_URL = `http://localhost:${APP_PORT}`;

/** The PostgreSQL server of DATABASE_URL, with a database of this suite's own. */
export function createDatabaseUrl() {
  const url = new URL(process.env.DATABASE_URL ?? 'postgres://postgres:postgres@localhost:5432');
  url.pathname = `/lahor_e2e_${API_PORT}`;
  return url.href;
}
