/** NUL, which PostgreSQL cannot store, and unpaired surrogates, which UTF-8 cannot encode. */
const UNENCODABLE_CHARACTER = /[\0\ud800-\udfff]/u;
/**
 * More combining marks in a row than Unicode's stream-safe format allows. No language needs them,
 * and the time of `normalize` is quadratic in their number.
 */
const EXCESSIVE_MARK_RUN = /\p{M}{31}/u;

export function isStorableText(text: string): boolean {
  return !UNENCODABLE_CHARACTER.test(text) && !EXCESSIVE_MARK_RUN.test(text);
}

/** Returns the stored form of user text: trimmed, NFC, with LF line endings. */
export function normalizeText(text: string): string {
  const trimmedText = text.replace(/\r\n?/g, '\n').trim();
  return isStorableText(trimmedText) ? trimmedText.normalize('NFC') : trimmedText;
}

/** Replaces the full-width letters and digits of East Asian keyboards with ASCII. */
export function foldFullWidthCharacters(text: string): string {
  return text.replace(/[\uff01-\uff5e]+/g, (run) => run.normalize('NFKC'));
}

/** Like `normalizeText`, for one-line fields: a pasted line break or tab becomes one space. */
export function normalizeLine(text: string): string {
  return normalizeText(text).replace(/\s+/g, (run) => (/[\n\t\u2028\u2029]/.test(run) ? ' ' : run));
}

/** Counts the code points of the normalized text. All of `TEXT_LIMITS` use this measure. */
export function measureTextLength(text: string): number {
  return Array.from(normalizeText(text)).length;
}

/** Formats an integer with thousands separators, as limits appear in messages: "5,000". */
export function formatInteger(value: number): string {
  return value.toLocaleString('en-US');
}
