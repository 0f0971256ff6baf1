import { z } from 'zod';

import { MIN_ERA_YEAR, type LengthLimit } from '../limits';
import {
  foldFullWidthCharacters,
  formatInteger,
  isStorableText,
  measureTextLength,
  normalizeLine,
  normalizeText,
} from '../text';

/** UTC+14 is the first time zone to enter a new year. */
const MAX_UTC_OFFSET_MS = 14 * 3_600_000;

/** Multi-line user text. `label` names the field in the messages that users see. */
export function createTextSchema(label: string, limit: LengthLimit, normalize = normalizeText) {
  return z
    .string({
      error: ({ input }) => `${label} ${input === undefined ? 'is required' : 'must be text'}.`,
    })
    .overwrite(normalize)
    .refine(isStorableText, `${label} contains a character that cannot be saved.`)
    .refine(
      (text) => measureTextLength(text) >= limit.min,
      limit.min > 1 ? `${label} needs at least ${limit.min} characters.` : `${label} is required.`,
    )
    .refine(
      (text) => measureTextLength(text) <= limit.max,
      `${label} can have at most ${formatInteger(limit.max)} characters.`,
    )
    .meta({ minLength: limit.min, maxLength: limit.max });
}

export function createLineSchema(label: string, limit: LengthLimit) {
  return createTextSchema(label, limit, normalizeLine);
}

/** Accepts `schema`'s number in decimal text too, as query strings and form fields carry it. */
export function acceptNumericText<Schema extends z.ZodType>(schema: Schema) {
  return z.preprocess(
    (value) =>
      typeof value === 'string' && /^[-+]?[\d.]+(e[-+]?\d+)?$/i.test(value.trim())
        ? Number(value)
        : value,
    schema,
  );
}

function createRangeSchema(label: string, min: number, max: number) {
  return z
    .number(`${label} must be a number from ${formatInteger(min)} to ${formatInteger(max)}.`)
    .min(min)
    .max(max);
}

export function createIntegerRangeSchema(label: string, min: number, max: number) {
  return createRangeSchema(label, min, max).int(`${label} must be a whole number.`);
}

export const idSchema = z.guid('The id must be a UUID.').toLowerCase();
export const timestampSchema = z.iso.datetime();
export const latitudeSchema = createRangeSchema('Latitude', -90, 90);
export const longitudeSchema = createRangeSchema('Longitude', -180, 180);
export const revisionSchema = z.int('The revision must be a whole number.').nonnegative();

function getMaxEraYear(): number {
  return new Date(Date.now() + MAX_UTC_OFFSET_MS).getUTCFullYear();
}

function getEraYearMessage(): string {
  return `Enter a year from ${MIN_ERA_YEAR} to ${getMaxEraYear()}, like 1964 or 1960s.`;
}

/** A year as a number or as typed: "1964", or a decade such as "1960s". Blank text is null. */
export const eraYearSchema = z.preprocess(
  (value) => {
    if (typeof value !== 'string') return value;
    const text = foldFullWidthCharacters(value).trim();
    if (text === '') return null;
    return /^(\d{4}|\d{3}0\s?['’]?s)$/i.test(text) ? Number(text.slice(0, 4)) : text;
  },
  z
    .int({ error: getEraYearMessage })
    .min(MIN_ERA_YEAR)
    .refine((year) => year <= getMaxEraYear(), { error: getEraYearMessage })
    .nullable(),
);
