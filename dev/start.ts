import { execSync, spawn } from 'node:child_process';
import { once } from 'node:events';
import { createServer } from 'node:net';
import { setTimeout as sleep } from 'node:timers/promises';
import { codeIn } from '../test/standIns/mailbox';
import { createDatabaseIfMissing } from '../test/support/database';
import { EXPO_CLI, EXPO_ENV, projectPath } from '../test/support/expo';
import { startStandInServer } from '../test/support/standInServer';
import { DATABASE_URL } from './databaseUrl';
import { seedDemo } from './demo';
import { serveInbox } from './inbox';
import { DEMO_RIDER, DEMO_SHOP_STAFF } from './logins';

const apiPort = Number(process.env.PORT ?? 4000);
const appPort = Number(process.env.APP_PORT ?? 8081);
const inboxPort = apiPort + 1;
const appUrl = `http://localhost:${appPort}`;
const appOrigins = [appUrl, `http://127.0.0.1:${appPort}`];

function exitWithError({ code, port, message }: NodeJS.ErrnoException & { port?: number }): never {
  const advice = port === appPort ? 'Set APP_PORT to a free one.' : 'Set PORT to a free one, with the next free too.';
  console.error(code === 'EADDRINUSE' ? `Port ${port} is in use. ${advice}` : message);
  process.exit(1);
}

async function assertPortIsFree(port: number): Promise<void> {
  const probe = createServer().listen(port, 'localhost');
  await once(probe, 'listening');
  await once(probe.close(), 'close');
}

await assertPortIsFree(appPort).catch(exitWithError);
console.log('Starting Bike Ski Log. The first start also creates the demo account.');
await createDatabaseIfMissing(DATABASE_URL).catch(exitWithError);
execSync('npm run -s build:web', { cwd: projectPath(''), stdio: 'inherit' });
const server = await startStandInServer({
  env: { LOG_LEVEL: 'warn', ...process.env, DATABASE_URL, PORT: String(apiPort), CORS_ORIGINS: appOrigins.join() },
  logTo: process.stdout,
}).catch(exitWithError);
await seedDemo(server);
server.mailbox.sent.length = 0;
server.mailbox.on('mail', (mail) => console.log(`Sign-in code for ${mail.to}: ${codeIn(mail)}`));
await serveInbox(server.mailbox, inboxPort, appOrigins).catch(exitWithError);

const expo = spawn(process.execPath, [EXPO_CLI, 'start', '--web', '--localhost', '--port', String(appPort)], {
  cwd: projectPath('dev/app'),
  stdio: ['ignore', 'inherit', 'inherit'],
  env: {
    BROWSER: 'none',
    ...EXPO_ENV,
    EXPO_UNSTABLE_HEADLESS: '1',
    EXPO_PUBLIC_API_URL: server.url,
    EXPO_PUBLIC_INBOX_URL: `http://127.0.0.1:${inboxPort}`,
  },
});
for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) process.on(signal, () => expo.kill());
process.on('exit', () => expo.kill());
expo.on('exit', (code) => void server.close().finally(() => process.exit(expo.killed ? 0 : (code ?? 0))));

while (!(await fetch(appUrl).catch(() => null))?.ok) await sleep(300);
console.log(`
Bike Ski Log is running. Ctrl-C stops it.

  App            ${appUrl}
  Route builder  ${server.url}/builder
  Shop portal    ${server.url}/portal  (${DEMO_SHOP_STAFF})

Sign in as ${DEMO_RIDER} for a season of data, or with any other address for a new account.
No mail is sent: the code appears here and in the dev controls beside the app.
`);
