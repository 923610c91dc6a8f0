import { openDatabase } from '../db/connect';
import { createLogger } from '../log';
import { readSettings, serverSettings } from '../settings';
import { shopCommands } from '../shops/commands';
import { trailCommands } from '../trails/commands';

const commands = [...shopCommands, ...trailCommands];
const [name, ...args] = process.argv.slice(2);
const command = commands.find((candidate) => candidate.name === name);

if (!command) {
  console.error(
    ['Usage: npm run operator -- COMMAND', ...commands.map(({ name, usage }) => `  ${name} ${usage}`)].join('\n'),
  );
  process.exit(2);
}

try {
  const { DATABASE_URL } = readSettings(serverSettings.pick({ DATABASE_URL: true }), process.env);
  const { db, pool } = await openDatabase(DATABASE_URL, createLogger('error'));
  console.log(await command.run(db, args).finally(() => pool.end()));
} catch (error) {
  const { message, code } = error as NodeJS.ErrnoException;
  console.error(message || code);
  process.exit(1);
}
