// Row types. Kysely's CamelCasePlugin maps these names to snake_case tables and columns.
import type { MediaKind, MemoryContent, MemoryStatus, ReviewedSnapshot } from '@thenabouts/domain';
import type { Generated, Selectable } from 'kysely';

import type { GeoTables } from '../geo/geoTables';
import type { MediaTables } from '../media/mediaTables';

interface ProfileTable {
  id: Generated<string>;
  email: string;
  displayName: string;
  isModerator: Generated<boolean>;
  createdAt: Generated<Date>;
  digestSentAt: Date | null;
}

interface SignInCodeTable {
  codeHash: Buffer;
  email: string;
  expiresAt: Date;
}

interface SessionTable {
  tokenHash: Buffer;
  profileId: string;
  expiresAt: Date;
}

interface RateLimitTable {
  keyHash: Buffer;
  /** When each counted request leaves the sliding window. */
  hitExpiries: Date[];
}

interface MemoryTable extends MemoryContent {
  id: string;
  ownerId: string;
  authorName: string;
  status: MemoryStatus;
  revision: Generated<number>;
  /** Denormalized from `mediaItems`, so that the nearby query needs no join. */
  mediaKinds: MediaKind[];
  rejectReason: string | null;
  lastReviewedSnapshot: ReviewedSnapshot | null;
  createdAt: Date;
  updatedAt: Date;
  submittedAt: Date | null;
  activatedAt: Date | null;
}

/** Outlives its memory, so that a deleted and recreated id never counts as a first submission. */
interface FirstSubmissionTable {
  memoryId: string;
  revision: number;
}

interface HistoryEntryTable {
  id: Generated<number>;
  memoryId: string;
  fromStatus: MemoryStatus;
  toStatus: MemoryStatus;
  reason: string | null;
  moderatorId: string | null;
  createdAt: Date;
}

/** Open reports only: dismissal and deactivation delete them. */
interface ReportTable {
  id: Generated<number>;
  memoryId: string;
  reason: string;
  createdAt: Date;
}

export interface Tables extends MediaTables, GeoTables {
  profiles: ProfileTable;
  signInCodes: SignInCodeTable;
  sessions: SessionTable;
  rateLimits: RateLimitTable;
  memories: MemoryTable;
  firstSubmissions: FirstSubmissionTable;
  historyEntries: HistoryEntryTable;
  reports: ReportTable;
}

export type ProfileRow = Selectable<ProfileTable>;
export type MemoryRow = Selectable<MemoryTable>;
