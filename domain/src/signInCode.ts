import { foldFullWidthCharacters } from './text';

/** Crockford's base32 alphabet. */
export const SIGN_IN_CODE_ALPHABET = '0123456789ABCDEFGHJKMNPQRSTVWXYZ';
export const SIGN_IN_CODE_LENGTH = 12;
export const SIGN_IN_CODE_LIFETIME_MINUTES = 15;
export const LINK_EXPIRED_MESSAGE = 'Link expired';

const SIGN_IN_DEEP_LINK = 'thenabouts://sign-in';

/**
 * Returns the canonical form of a typed or pasted code, or of the code in a pasted sign-in link.
 * Ignores case and separators, and decodes O as 0 and I and L as 1, as Crockford specifies.
 */
export function normalizeSignInCode(input: string): string {
  const code = /[?&]code=([\w-]+)/.exec(input)?.[1] ?? input;
  return foldFullWidthCharacters(code)
    .toUpperCase()
    .replace(/[^0-9A-Z]/g, '')
    .replace(/O/g, '0')
    .replace(/[IL]/g, '1');
}

/** Writes a canonical code in groups of four: "7K2M-9QXD-4TRB". */
export function formatSignInCode(code: string): string {
  return code.replace(/(.{4})(?=.)/g, '$1-');
}

export function buildSignInDeepLink(code: string): string {
  return `${SIGN_IN_DEEP_LINK}?code=${formatSignInCode(code)}`;
}

/** Returns the canonical code of a sign-in deep link, or null for any other URL. */
export function parseSignInDeepLink(url: string): string | null {
  return url.startsWith(SIGN_IN_DEEP_LINK) && url.includes('code=')
    ? normalizeSignInCode(url)
    : null;
}
