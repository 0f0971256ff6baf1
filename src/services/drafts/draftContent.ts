import {
  eraYearSchema,
  isSubmitted,
  memoryContentSchema,
  normalizeLine,
  normalizeText,
  type MediaItem,
  type Memory,
  type MemoryContent,
} from '@thenabouts/domain';

import type { Draft, DraftContent, DraftFields, DraftItem } from '@/models/draft';

const partialContentSchema = memoryContentSchema.partial();
const TEXT_FIELD_SCHEMAS = {
  title: memoryContentSchema.shape.title,
  body: memoryContentSchema.shape.body,
  year: eraYearSchema,
};
export type TextFieldName = keyof typeof TEXT_FIELD_SCHEMAS;

/** Returns the message for the user if the field is invalid, else null. */
export function findFieldError(fields: DraftFields, name: TextFieldName): string | null {
  return TEXT_FIELD_SCHEMAS[name].safeParse(fields[name]).error?.issues[0]?.message ?? null;
}

/** The request fields for each form field that is valid. */
export function parseValidFields({ title, body, year, spot }: DraftFields) {
  const inputs = {
    title: { title },
    body: { body },
    year: { eraYear: year },
    spot,
  };
  return Object.entries(inputs).flatMap(([key, input]) => {
    const content: Partial<MemoryContent> | undefined = partialContentSchema.safeParse(input).data;
    return content ? [{ key, content }] : [];
  });
}

export function toDraftItem({
  id,
  kind,
  sortOrder,
  textContent,
  durationSec,
}: Pick<MediaItem, 'id' | 'kind' | 'sortOrder' | 'textContent' | 'durationSec'>): DraftItem {
  const uploadFields = { file: null, wasSent: false, failure: null };
  return { id, kind, sortOrder, textContent, durationSec, ...uploadFields };
}

export function toDraftContent(memory: Memory): DraftContent {
  const { title, body, eraYear, lat, lng, placeLabel, media } = memory;
  const spot = { lat, lng, placeLabel, isLabelResolved: true };
  return {
    fields: { title, body, year: String(eraYear ?? ''), spot },
    items: media.map(toDraftItem),
  };
}

/**
 * The mergeable values, keyed by field name or text item id. Two values are equal exactly if the
 * server would store the same thing for both.
 */
export function listCanonicalValues({ fields, items }: DraftContent): Record<string, string> {
  const { title, body, year, spot } = fields;
  const parsedYear = eraYearSchema.safeParse(year);
  const values: Record<string, string> = {
    title: normalizeLine(title),
    body: normalizeText(body),
    year: parsedYear.success ? String(parsedYear.data ?? '') : year,
    spot: spot ? JSON.stringify([spot.lat, spot.lng, spot.placeLabel]) : '',
  };
  for (const { id, textContent } of items) {
    if (textContent !== null) values[id] = normalizeText(textContent);
  }
  return values;
}

export function listServerValues(memory: Memory | null): Record<string, string> {
  return memory ? listCanonicalValues(toDraftContent(memory)) : {};
}

/** The keys of `listCanonicalValues` that differ from the server copy. */
export function listChangedKeys(draft: Draft): string[] {
  const serverValues = listServerValues(draft.serverCopy);
  return Object.entries(listCanonicalValues(draft))
    .filter(([key, value]) => value !== serverValues[key])
    .map(([key]) => key);
}

export function findServerItem({ serverCopy }: Draft, itemId: string): MediaItem | undefined {
  return serverCopy?.media.find(({ id }) => id === itemId);
}

export function listUnsentItems(draft: Draft): DraftItem[] {
  return draft.items.filter(({ id }) => !findServerItem(draft, id));
}

export function listUnsentRemovals(draft: Draft): string[] {
  return draft.removedItems.map(({ id }) => id).filter((id) => findServerItem(draft, id));
}

export function hasUnsentChanges(draft: Draft): boolean {
  return (
    listUnsentItems(draft).length > 0 ||
    listUnsentRemovals(draft).length > 0 ||
    listChangedKeys(draft).length > 0
  );
}

/** False only if the server cannot have a memory with this id. */
export function mayExistOnServer({ serverCopy, sentValues }: Draft): boolean {
  return serverCopy !== null || sentValues.length > 0;
}

/** A new draft that has nothing but its pin. It is neither listed nor kept. */
export function isBlankDraft(draft: Draft): boolean {
  const { spot, ...textValues } = listCanonicalValues(draft);
  return (
    !mayExistOnServer(draft) &&
    draft.items.every(({ kind }) => kind === 'text') &&
    Object.values(textValues).every((value) => value === '')
  );
}

export function isSubmittedDraft({ serverCopy }: Draft): boolean {
  return serverCopy !== null && isSubmitted(serverCopy.status);
}

/** A label alone must not become an edit of a memory that has left the draft status. */
export function needsPlaceLabel({ fields: { spot }, serverCopy }: Draft): boolean {
  if (!spot || spot.isLabelResolved) return false;
  if (!serverCopy || serverCopy.status === 'draft') return true;
  return serverCopy.lat !== spot.lat || serverCopy.lng !== spot.lng;
}
