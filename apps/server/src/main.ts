import { createConfiguredProviders } from './connections/configure';
import { createLogger } from './log';
import { createSmtpMailer, smtpSettings } from './mail/smtp';
import { startServer } from './server';
import { readSettings, serverSettings } from './settings';
import { openMapArchives } from './tiles/archives';

try {
  const settings = readSettings(serverSettings.extend(smtpSettings.shape), process.env);
  const log = createLogger(settings.LOG_LEVEL);
  const server = await startServer({
    settings,
    providers: createConfiguredProviders(process.env),
    log,
    mailer: createSmtpMailer(settings),
    tiles: await openMapArchives({ settings, log }),
  });
  log.info({ host: settings.HOST, port: server.port }, 'listening');

  let closing: Promise<void> | undefined;
  for (const signal of ['SIGINT', 'SIGTERM']) {
    process.on(signal, () => {
      closing ??= server.close().then(() => log.info('stopped'));
    });
  }
} catch (error) {
  const { message, code } = error as NodeJS.ErrnoException;
  console.error(`The server could not start. ${message || code}`);
  process.exit(1);
}
