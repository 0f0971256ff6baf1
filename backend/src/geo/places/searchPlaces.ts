import { MAX_SEARCH_RESULT_COUNT, type Place } from '@thenabouts/domain';
import { sql, type RawBuilder } from 'kysely';

import type { Queryable } from '../../database/database';
import { splitSearchWords } from './searchWords';

/** A place has a row for each of its names, so more rows than results are ranked. */
const MAX_CANDIDATE_ROW_COUNT = 300;
/** A house number with its letter or range, or a postal code. */
const ADDRESS_NUMBER = /(?<![\p{L}\d])\d+( ?\p{L})?(?![\p{L}\d])/gu;

function escapeLikePattern(text: string): string {
  return text.replace(/[%_\\]/g, '\\$&');
}

/** Ranks an exact name first, then by the words that it has and starts with, then by kind. */
async function selectBestPlaces(
  database: Queryable,
  patterns: string[],
  condition: RawBuilder<unknown>,
): Promise<Place[]> {
  const joinedPattern = patterns.join('');
  const wordScores = patterns.map(
    (pattern) =>
      sql`(words like ${`%${pattern}%`})::int + (' ' || words like ${`% ${pattern}%`})::int`,
  );
  const { rows } = await sql<Place>`
    select label as place_label, lat, lng
    from place_names
    where ${condition}
    order by
      case
        when search_text like ${`${joinedPattern} %`} then ${2 * patterns.length + 2}
        when search_text like ${`${joinedPattern}%`} then ${2 * patterns.length + 1}
        else ${sql.join(wordScores, sql` + `)}
      end desc,
      is_alias, rank, octet_length(words), label, lat, lng
    limit ${MAX_CANDIDATE_ROW_COUNT}
  `.execute(database);
  const distinctPlaces = new Map(rows.map((place) => [JSON.stringify(place), place]));
  return [...distinctPlaces.values()].slice(0, MAX_SEARCH_RESULT_COUNT);
}

async function searchWords(database: Queryable, words: string[]): Promise<Place[]> {
  if (words.length === 0) return [];
  const patterns = words.map(escapeLikePattern);

  // Names that start with the query outrank all others, and a short query has many of them.
  const hasPrefix = sql`search_text like ${`${patterns.join('')}%`}`;
  const prefixMatches = await selectBestPlaces(database, patterns, hasPrefix);
  if (prefixMatches.length === MAX_SEARCH_RESULT_COUNT) return prefixMatches;

  // Every word is in the name or its locality, and at least one is in the name.
  const infixes = [...new Set(patterns)].map((pattern) => `%${pattern}%`);
  const conditions = [
    ...infixes.map((infix) => sql`search_text like ${infix}`),
    sql`split_part(search_text, ' ', 1) like any(${infixes})`,
  ];
  return selectBestPlaces(database, patterns, sql.join(conditions, sql` and `));
}

/** Finds streets and named places. An address with a house number finds its street. */
export async function searchPlaces(database: Queryable, query: string): Promise<Place[]> {
  const places = await searchWords(database, splitSearchWords(query));
  const streetQuery = query.replace(ADDRESS_NUMBER, ' ');
  return places.length > 0 || streetQuery === query
    ? places
    : searchWords(database, splitSearchWords(streetQuery));
}
