import {
  buildSignInDeepLink,
  formatSignInCode,
  normalizeSignInCode,
  SIGN_IN_CODE_LENGTH,
  SIGN_IN_CODE_LIFETIME_MINUTES,
} from '@thenabouts/domain';

import type { DocumentContent } from '../mail/htmlLayout';

export const SIGN_IN_PAGE_PATH = '/auth/link';

const LIFETIME_NOTICE = `The link and the code work once, for ${SIGN_IN_CODE_LIFETIME_MINUTES} minutes.`;

export function buildSignInMail(publicUrl: string, code: string): DocumentContent {
  const formattedCode = formatSignInCode(code);
  const url = `${publicUrl}${SIGN_IN_PAGE_PATH}?code=${formattedCode}`;
  return {
    heading: 'Sign in to Thenabouts',
    blocks: [
      { type: 'paragraph', text: 'Open this link on your phone to finish signing in.' },
      { type: 'button', label: 'Sign in', url },
      { type: 'code', label: 'Or type this code in the app', text: formattedCode },
    ],
    footer: `${LIFETIME_NOTICE} If you didn’t ask to sign in, you can ignore this e-mail.`,
  };
}

/** Returns null unless `input` has the form of a code. */
export function buildSignInPage(input: string): DocumentContent | null {
  const code = normalizeSignInCode(input);
  if (code.length !== SIGN_IN_CODE_LENGTH) return null;
  return {
    heading: 'Almost there',
    blocks: [
      { type: 'paragraph', text: 'Go back to the app to finish signing in.' },
      { type: 'button', label: 'Open in Thenabouts', url: buildSignInDeepLink(code) },
      { type: 'code', label: 'Or copy this code into the app', text: formatSignInCode(code) },
    ],
    footer: `${LIFETIME_NOTICE} Don’t share them with anyone.`,
  };
}

export const INCOMPLETE_LINK_PAGE: DocumentContent = {
  heading: 'This link is incomplete',
  blocks: [
    {
      type: 'paragraph',
      text: 'Type the code from your e-mail into the app, or ask for a new link there.',
    },
  ],
  footer: LIFETIME_NOTICE,
};
