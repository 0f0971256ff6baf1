import { diffArrays } from 'diff';

export interface TextSegment {
  kind: 'unchanged' | 'added' | 'removed';
  text: string;
}

/** Unchanged words kept on each side of a change. */
const CONTEXT_WORD_COUNT = 8;
/** Bounds the running time. A text with more word edits than this is shown as replaced. */
const MAX_EDIT_COUNT = 400;

/**
 * Each word with the white space after it, and each Chinese or Japanese character on its own.
 * The library's own word mode splits every script but Latin into letters.
 */
function splitWords(text: string): string[] {
  return text.match(/(?:[\u3001-\u9fff]|[^\s\u3001-\u9fff]+)\s*/g) ?? [];
}

function abbreviateWords(words: string[], isFirst: boolean, isLast: boolean): string {
  const head = isFirst ? [] : words.slice(0, CONTEXT_WORD_COUNT);
  const tail = isLast ? [] : words.slice(-CONTEXT_WORD_COUNT);
  const omittedCount = words.length - head.length - tail.length;
  return (omittedCount > CONTEXT_WORD_COUNT ? [...head, '… ', ...tail] : words).join('');
}

/** A word-level difference that ignores white space and abbreviates long unchanged passages. */
export function diffText(before: string, after: string): TextSegment[] {
  const beforeWords = splitWords(before);
  const afterWords = splitWords(after);
  const changes = diffArrays(beforeWords, afterWords, {
    comparator: (left, right) => left.trimEnd() === right.trimEnd(),
    maxEditLength: MAX_EDIT_COUNT,
  }) ?? [
    { value: beforeWords, added: false, removed: true },
    { value: afterWords, added: true, removed: false },
  ];

  return changes
    .map(({ value, added, removed }, index): TextSegment => {
      if (added || removed) return { kind: added ? 'added' : 'removed', text: value.join('') };
      const text = abbreviateWords(value, index === 0, index === changes.length - 1);
      return { kind: 'unchanged', text };
    })
    .filter(({ text }) => text !== '');
}
