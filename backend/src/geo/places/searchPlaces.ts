import { MAX_SEARCH_RESULT_COUNT, type Place } from '@thenabouts/domain';
import { sql, type RawBuilder } from 'kysely';

import type { Queryable } from '../../database/database';
import { splitSearchWords } from './searchWords';

/** A place has a row for each of its names, so more rows than results are fetched. */
const MAX_FETCHED_ROW_COUNT = 100;
/** A word in more names than this, such as "street", has no best match, so only these are ranked. */
const MAX_INFIX_MATCH_COUNT = 1000;
/** A house number with its letter, or a postal code. */
const ADDRESS_NUMBER = /(?<![\p{L}\d])\d+( ?\p{L})?(?![\p{L}\d])/gu;

function escapeLikePattern(text: string): string {
  return text.replace(/[%_\\]/g, '\\$&');
}

function keepFirstPlaces(places: Place[]): Place[] {
  const distinctPlaces = new Map(places.map((place) => [JSON.stringify(place), place]));
  return [...distinctPlaces.values()].slice(0, MAX_SEARCH_RESULT_COUNT);
}

async function selectBestPlaces(
  database: Queryable,
  matches: RawBuilder<unknown>,
  score: RawBuilder<unknown>,
): Promise<Place[]> {
  const { rows } = await sql<Place>`
    select label as place_label, lat, lng
    from (${matches}) as matches
    order by ${score} desc, is_alias, rank, octet_length(words), label, lat, lng
    limit ${MAX_FETCHED_ROW_COUNT}
  `.execute(database);
  return keepFirstPlaces(rows);
}

/** Names that start with the query, whatever the spaces in either. An equal name comes first. */
function findPrefixMatches(database: Queryable, patterns: string[]): Promise<Place[]> {
  const prefix = patterns.join('');
  return selectBestPlaces(
    database,
    sql`select * from place_names where search_text like ${`${prefix}%`}`,
    sql`search_text like ${`${prefix} %`}`,
  );
}

/**
 * Places with every word in their name or locality, and at least one in the name. A word scores for
 * being in the name, for starting a word of it, and for being a whole word of it.
 */
function findInfixMatches(database: Queryable, patterns: string[]): Promise<Place[]> {
  const infixes = patterns.map((pattern) => `%${pattern}%`);
  const conditions = [
    ...infixes.map((infix) => sql`search_text like ${infix}`),
    sql`split_part(search_text, ' ', 1) like any(${infixes})`,
  ];
  const scores = patterns
    .flatMap((pattern) => [`%${pattern}%`, `% ${pattern}%`, `% ${pattern} %`])
    .map((pattern) => sql`(' ' || words || ' ' like ${pattern})::int`);
  return selectBestPlaces(
    database,
    sql`select * from place_names where ${sql.join(conditions, sql` and `)}
      limit ${MAX_INFIX_MATCH_COUNT}`,
    sql.join(scores, sql` + `),
  );
}

async function findMatches(database: Queryable, query: string): Promise<Place[]> {
  const patterns = splitSearchWords(query).map(escapeLikePattern);
  if (patterns.length === 0) return [];
  const prefixMatches = await findPrefixMatches(database, patterns);
  if (prefixMatches.length === MAX_SEARCH_RESULT_COUNT) return prefixMatches;
  return keepFirstPlaces([...prefixMatches, ...(await findInfixMatches(database, patterns))]);
}

/** Finds streets and named places. An address with a house number finds its street. */
export async function searchPlaces(database: Queryable, query: string): Promise<Place[]> {
  const places = await findMatches(database, query);
  const streetQuery = query.replace(ADDRESS_NUMBER, ' ');
  return places.length > 0 || streetQuery === query ? places : findMatches(database, streetQuery);
}
