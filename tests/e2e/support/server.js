const API_PORT = 8188;
const CONSOLE_PORT = 8189;

const databaseUrl = new URL(process.env.DATABASE_URL || 'mysql://root@127.0.0.1:3306/porchlight');
databaseUrl.pathname += '_e2e';

export const apiUrl = `http://127.0.0.1:${API_PORT}`;
export const consoleUrl = `http://127.0.0.1:${CONSOLE_PORT}`;

/** The development server's environment, with ports and a database of its own. */
export const serverEnvironment = {
  ...process.env,
  API_PORT,
  CONSOLE_PORT,
  DATABASE_URL: databaseUrl.href,
};
