import {
  computeDistanceM,
  MEDIA_KIND_NOUNS,
  MEDIA_KINDS,
  type ReviewedSnapshot,
} from '@thenabouts/domain';

import { formatCount, formatMetricDistance } from '@/utils/format';

import { diffText, type TextSegment } from './diffText';

export interface ContentChange {
  label: string;
  segments: TextSegment[];
}

type SnapshotItems = ReviewedSnapshot['media'];
type FieldValue = string | number | null | undefined;

function compareText(label: string, before: FieldValue, after: FieldValue): ContentChange[] {
  const beforeText = String(before ?? '');
  const afterText = String(after ?? '');
  if (beforeText === afterText) return [];
  const segments = diffText(beforeText, afterText);
  return segments.some(({ kind }) => kind !== 'unchanged')
    ? [{ label, segments }]
    : [describeChange(label, 'Only spacing or line breaks changed')];
}

function describeChange(label: string, text: string): ContentChange {
  return { label, segments: [{ kind: 'unchanged', text }] };
}

function comparePin(before: ReviewedSnapshot, after: ReviewedSnapshot): ContentChange[] {
  const distanceM = computeDistanceM(before, after);
  if (distanceM === 0) return [];
  const distance = distanceM < 1 ? 'less than 1 m' : formatMetricDistance(distanceM);
  return [describeChange('Pin', `Moved ${distance}`)];
}

function findItem(items: SnapshotItems, id: string) {
  return items.find((item) => item.id === id);
}

/** "2 photos added", for each kind of file among `items` that `otherItems` lacks. */
function countMissingFiles(items: SnapshotItems, otherItems: SnapshotItems, verb: string) {
  return MEDIA_KINDS.filter((kind) => kind !== 'text').flatMap((kind) => {
    const { length } = items.filter((item) => item.kind === kind && !findItem(otherItems, item.id));
    return length > 0 ? [`${formatCount(length, MEDIA_KIND_NOUNS[kind])} ${verb}`] : [];
  });
}

function joinSharedIds(items: SnapshotItems, otherItems: SnapshotItems): string {
  return items.flatMap(({ id }) => (findItem(otherItems, id) ? [id] : [])).join();
}

function compareMedia(before: SnapshotItems, after: SnapshotItems): ContentChange[] {
  const lines = [
    ...countMissingFiles(after, before, 'added'),
    ...countMissingFiles(before, after, 'removed'),
    ...(joinSharedIds(before, after) === joinSharedIds(after, before) ? [] : ['Order changed']),
  ];
  const itemIds = [...new Set([...after, ...before].map(({ id }) => id))];
  return [
    ...(lines.length > 0 ? [describeChange('Media', lines.join('\n'))] : []),
    ...itemIds.flatMap((id) =>
      compareText('Text item', findItem(before, id)?.textContent, findItem(after, id)?.textContent),
    ),
  ];
}

/** Every difference that a visitor would see. A `Memory` can be passed for either version. */
export function listChanges(before: ReviewedSnapshot, after: ReviewedSnapshot): ContentChange[] {
  return [
    ...compareText('Title', before.title, after.title),
    ...compareText('Story', before.body, after.body),
    ...compareText('Year', before.eraYear, after.eraYear),
    ...compareText('Author name', before.authorName, after.authorName),
    ...comparePin(before, after),
    ...compareText('Place name', before.placeLabel, after.placeLabel),
    ...compareMedia(before.media, after.media),
  ];
}
