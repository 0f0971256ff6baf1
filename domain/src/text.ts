/** Returns the stored form of user text: trimmed, NFC, with LF line endings. */
export function normalizeText(text: string): string {
  return text.replace(/\r\n?/g, '\n').trim().normalize('NFC');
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
