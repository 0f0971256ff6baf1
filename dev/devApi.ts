import { sessionSchema, type Session } from '@thenabouts/domain';
import axios from 'axios';

import type { TestLoginRole } from './testLogins';

/** Routes that only the dev backend has. */
export const DEV_ROUTES = { testLogins: '/dev/test-logins', inbox: '/dev/inbox' } as const;

export interface InboxMessage {
  id: number;
  recipients: string[];
  subject: string;
  text: string;
  receivedAt: string;
  /** The code of a sign-in mail, else null. */
  signInCode: string | null;
}

export async function createTestSession(apiUrl: string, role: TestLoginRole): Promise<Session> {
  const reply = await axios.post(apiUrl + DEV_ROUTES.testLogins, { role });
  return sessionSchema.parse(reply.data);
}

/** Newest first. */
export async function listInboxMessages(apiUrl: string): Promise<InboxMessage[]> {
  return (await axios.get<InboxMessage[]>(apiUrl + DEV_ROUTES.inbox)).data;
}
