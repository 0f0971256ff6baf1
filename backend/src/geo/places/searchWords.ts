import anyAscii from 'any-ascii';

/** Accents, vowel points, invisible formatting characters, apostrophes and the Arabic tatweel. */
const IGNORED_CHARACTERS = /(?=\p{M})[\p{Diacritic}\u0653-\u0655]|[\p{DI}'’‘`ʻʼ\u0640]/gu;
/** Latin letters such as ø, ł, æ and þ, which Unicode does not decompose. */
const SPECIAL_LATIN_LETTERS = /(?![a-z])\p{Script=Latin}/gu;
const WORD = /[\p{L}\p{N}\p{M}%_]+/gu;

/** How people spell these without the letter on their keyboard, or abbreviate them. */
const ALTERNATIVE_SPELLINGS: [pattern: RegExp, replacement: string][] = [
  [/ä/g, 'ae'],
  [/[öø]/g, 'oe'],
  [/ü/g, 'ue'],
  [/å/g, 'aa'],
  [/\b(saint|sankt)\b/g, 'st'],
  [/\broad\b/g, 'rd'],
  [/\blane\b/g, 'ln'],
  [/\bboulevard\b/g, 'blvd'],
];

/** Splits a name or a query into words without case, accents or punctuation, in any script. */
export function splitSearchWords(text: string): string[] {
  const foldedText = text
    .replaceAll('´', '')
    .normalize('NFKD')
    .toLowerCase()
    .replace(IGNORED_CHARACTERS, '')
    .replace(SPECIAL_LATIN_LETTERS, (letter) => anyAscii(letter).toLowerCase())
    .replaceAll('ς', 'σ');
  return foldedText.match(WORD) ?? [];
}

/** The forms under which a name is indexed, each as search words joined by spaces. */
export function listSpellings(name: string): string[] {
  const alternative = ALTERNATIVE_SPELLINGS.reduce(
    (text, [pattern, replacement]) => text.replace(pattern, replacement),
    name.toLowerCase(),
  );
  const spellings = [name, alternative].map((text) => splitSearchWords(text).join(' '));
  return [...new Set(spellings)].filter((spelling) => spelling !== '');
}
