// The production entry point. Its settings come from the environment only.
import { openDatabase } from './database/openDatabase';
import { systemClock } from './dependencies';
import { createGeoData } from './geo/geoData';
import { createSmtpMailer } from './mail/mailer';
import { openMediaStorage } from './media/mediaStorage';
import { exitWithError } from './operatorError';
import { parseSettings } from './settings';
import { startBackend } from './startBackend';

/** Below the app's request timeout, so that a silent database yields a 503 that the user sees. */
const DATABASE_TIMEOUT_MS = 6000;

function waitForShutdownSignal(): Promise<NodeJS.Signals> {
  // The listeners stay: npm forwards a signal that the whole process group has already received.
  return new Promise((resolve) => process.on('SIGTERM', resolve).on('SIGINT', resolve));
}

async function runBackend(): Promise<void> {
  const settings = parseSettings(process.env);
  const mediaStorage = await openMediaStorage(settings.MEDIA_DIRECTORY);
  const database = await openDatabase(settings.DATABASE_URL, { timeoutMs: DATABASE_TIMEOUT_MS });
  const { server, stop } = await startBackend(
    {
      database,
      mailer: createSmtpMailer(settings.SMTP_URL, settings.MAIL_FROM),
      mediaStorage,
      geoData: createGeoData(database),
      clock: systemClock,
      config: {
        publicUrl: settings.PUBLIC_URL,
        signingSecret: settings.SIGNING_SECRET,
        trustedProxies: settings.TRUST_PROXY,
        logLevel: settings.LOG_LEVEL,
      },
    },
    { host: settings.HOST, port: settings.PORT },
  );

  const signal = await waitForShutdownSignal();
  server.log.info({ signal }, 'Shutting down after the requests and jobs in progress');
  await stop();
  await database.destroy();
}

await runBackend().catch(exitWithError);
