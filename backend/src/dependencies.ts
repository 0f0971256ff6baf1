import type { FastifyPluginCallbackZod } from 'fastify-type-provider-zod';

import type { Database } from './database/database';
import type { GeoData } from './geo/geoData';
import type { Mailer } from './mail/mailer';
import type { MediaStorage } from './media/mediaStorage';

export interface Clock {
  now: () => Date;
}

export const systemClock: Clock = { now: () => new Date() };

export const LOG_LEVELS = ['debug', 'info', 'warn', 'error', 'silent'] as const;

export interface ServerConfig {
  /** Base of every URL that the API emits, without a trailing slash. */
  publicUrl: string;
  signingSecret: string;
  /** Addresses, CIDR ranges or range names of the proxies whose `X-Forwarded-For` is believed. */
  trustedProxies: string[];
  logLevel: (typeof LOG_LEVELS)[number];
}

/** What an entry point passes to `createServer` and `startBackend`. */
export interface Dependencies {
  database: Database;
  mailer: Mailer;
  mediaStorage: MediaStorage;
  geoData: GeoData;
  clock: Clock;
  config: ServerConfig;
}

export type RoutePlugin = FastifyPluginCallbackZod<Dependencies>;
