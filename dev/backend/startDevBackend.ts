import type { Coordinates } from '@thenabouts/domain';

import { openDatabase } from '../../backend/src/database/openDatabase';
import { systemClock, type Dependencies } from '../../backend/src/dependencies';
import { createGeoData } from '../../backend/src/geo/geoData';
import { createSmtpMailer, type Mailer } from '../../backend/src/mail/mailer';
import { openMediaStorage } from '../../backend/src/media/mediaStorage';
import { startBackend } from '../../backend/src/startBackend';
import { devRoutes } from './devRoutes';
import type { DevSettings } from './devSettings';
import { startMailInbox } from './mailInbox';
import { allowPreviewOrigins } from './previewAccess';
import { seedEmptyDatabase } from './seedEmptyDatabase';

export interface DevBackend {
  townCenter: Coordinates;
  stop: () => Promise<void>;
}

/** Every mail reaches the inbox; with `SMTP_URL` set, it goes to that server first. */
function createDevMailer({ smtpUrl, mailFrom }: DevSettings, inboxSmtpUrl: string): Mailer {
  const externalMailer = smtpUrl ? createSmtpMailer(smtpUrl, mailFrom) : null;
  const inboxMailer = createSmtpMailer(inboxSmtpUrl, mailFrom);
  return {
    sendMail: async (message) => {
      await externalMailer?.sendMail(message);
      await inboxMailer.sendMail(message);
    },
  };
}

/** The production server, plus sample data, a mail inbox, test logins and CORS for the preview. */
export async function startDevBackend(settings: DevSettings): Promise<DevBackend> {
  const { host, port, publicUrl, signingSecret, logLevel } = settings;
  const database = await openDatabase(settings.databaseUrl, { createIfMissing: true });
  const inbox = await startMailInbox();
  const dependencies: Dependencies = {
    database,
    mailer: createDevMailer(settings, inbox.smtpUrl),
    mediaStorage: await openMediaStorage(settings.mediaDirectory),
    geoData: createGeoData(database),
    clock: systemClock,
    config: { publicUrl, signingSecret, logLevel, trustedProxies: [] },
  };

  const townCenter = await seedEmptyDatabase(dependencies, settings);
  const backend = await startBackend(dependencies, {
    host,
    port,
    extendServer: async (server) => {
      await allowPreviewOrigins(server, settings.previewOrigins);
      await server.register(devRoutes, { ...dependencies, listMessages: inbox.listMessages });
    },
  });

  return {
    townCenter,
    stop: async () => {
      const completion = backend.stop();
      // A paused video keeps its download open indefinitely.
      backend.server.server.closeAllConnections();
      await completion;
      await Promise.all([inbox.stop(), database.destroy()]);
    },
  };
}
