import { z } from 'zod';

import { TEXT_LIMITS } from '../limits';
import { normalizeSignInCode } from '../signInCode';
import { foldFullWidthCharacters, normalizeText } from '../text';
import { createLineSchema, idSchema, timestampSchema } from './fields';

const EMAIL_MESSAGE = 'Enter an e-mail address, like name@example.org.';
/** zod's default pattern refuses real addresses, such as r&d@example.org and anna@müller.de. */
const EMAIL_PATTERN =
  /^[\w#$&'*+=~-]+(\.[\w#$&'*+=~-]+)*@([\p{L}\d][\p{L}\p{M}\d-]*\.)+\p{L}[\p{L}\p{M}\d-]+$/u;

export const emailSchema = z
  .string(EMAIL_MESSAGE)
  .overwrite((text) => normalizeText(foldFullWidthCharacters(text)))
  .toLowerCase()
  .max(254, { error: EMAIL_MESSAGE, abort: true })
  .check(z.email({ pattern: EMAIL_PATTERN, error: EMAIL_MESSAGE }));
export const displayNameSchema = createLineSchema('Your name', TEXT_LIMITS.displayName);

export const profileSchema = z.object({
  id: idSchema,
  email: z.string(),
  displayName: z.string(),
  isModerator: z.boolean(),
  createdAt: timestampSchema,
});
export type Profile = z.infer<typeof profileSchema>;

export const sessionSchema = z.object({ token: z.string(), profile: profileSchema });
export type Session = z.infer<typeof sessionSchema>;

export const magicLinkRequestSchema = z.object({ email: emailSchema });
export const verifyRequestSchema = z.object({
  code: z.string('Enter the code from your e-mail.').min(1).overwrite(normalizeSignInCode),
});
export const profileUpdateSchema = z.object({ displayName: displayNameSchema });
