import { SMALL_WORDS, titleCase } from 'title-case';

import type { DropReason } from './site';
import { expandAbbreviation, splitWords } from '../../../core/search/words';

/** Words that do not tell one launch from another. */
const GENERIC_WORDS = new Set(
  `a access and area at boat boating boatramp boats city county dock docks facility fishing harbor
  harbour home inc landing launch launching llc marina marine municipal n no name none of park point public
  ramp ramps recreation site slip slipway small state the town trailer unknown unnamed water yacht`.split(
    /\s+/,
  ),
);
/** Generic words that still make a usable name, as in "Town Landing". */
const PLACE_WORD_PATTERN = /\b(city|county|municipal|town|state|harbou?r)\b.* \w/i;

const ACRONYM_PATTERN = /^[A-Z]+$/;
const LOWER_CASE_WORDS = new Set([...SMALL_WORDS, 'de', 'del', 'des', 'du', 'la', 'aux']);

const PADDLE_PATTERN =
  /\b(kayak|canoe|paddl|rowing|kite|windsurf|car[- ]?top|hand[- ]?(launch|carry)|carry[- ](in|down)|non[- ]?motor|water trail|blueway)/i;
const TRAILER_AND_PADDLE_PATTERN =
  /\bmarina\b|\bboat( ramp| launch)? ?(and|&|\/)|(and|&|\/) ?boat (ramp|launch)/i;
const PRIVATE_PATTERN =
  /\b(private|members?|residents? only|restricted access|HOA|homeowners?|association|condo\w*|apartments?|community (marina|dock|pier)|air force|AFB|naval|navy(?! (point|pier|yard))|army(?! corps)|NAS|MCAS|military|scouts?)\b/i;
const CLUB_PATTERN = /club\b|\bYC\b|\b(yacht|power) squadron/i;
const PUBLIC_PATTERN = /\b(public|municipal)\b|\bclub (park|road|rd|drive)\b/i;
const CLOSED_PATTERN = /\b(closed(?! (at|from|during|in|on|to))|abandoned|disused|destroyed)\b/i;
const OTHER_FACILITY_PATTERN =
  /\b(coast guard|USCG|seaplane|airboat|ferry (terminal|dock|slip)|cruises?|charters?|fishing trips|tours|terminal|barge dock|shipway|travel ?l?ift|\d+ ton|marine railway|dry ?dock|moorings? (field|area)|dinghy|police|fire (dept|department|boat)|sailing (center|school)|university|academy|seafoods)\b|^(berth|slip|dock|pier|basin|gate|ramp) #?\w{1,3}( \w)?$|^\w{1,2}[- ](dock|basin|pier)$/i;

/** Removes remarks in brackets, stray punctuation and extra spaces, and repairs single-case text. */
export function cleanName(publishedName: string): string {
  const name = publishedName
    .normalize('NFC')
    .replace(/[([][^)\]]*[)\]]?/g, ' ')
    .replace(/[\s_]+/g, ' ')
    .replace(/[\p{Cc}\p{Cf}]/gu, '')
    .replace(/[‘’`]/g, "'")
    .replace(/;.*| NO PARKING\b|,? (Inc|LLC)\b\.?/g, '')
    .replace(/ ,/g, ',')
    .replace(/"+/g, '"')
    .replace(/(?<=\b[A-Z])[A-Z](?=[a-z]{2})/g, (letter) => letter.toLowerCase())
    .replace(/^[ ,:*/-]+|[ ,:*/-]+$/g, '');
  const isSingleCase =
    name === name.toLowerCase() || (name === name.toUpperCase() && name.length > 4);
  return titleCase(isSingleCase ? name.toLowerCase() : name, { smallWords: LOWER_CASE_WORDS });
}

function listDistinctiveWords(name: string): string[] {
  return splitWords(name)
    .map(expandAbbreviation)
    .filter((word) => !GENERIC_WORDS.has(word) && word.length > 1);
}

/** False for "Boat Ramp", "Unknown" and the like. */
export function isSpecificName(name: string): boolean {
  if (ACRONYM_PATTERN.test(name)) return false;
  return listDistinctiveWords(name).length > 0 || PLACE_WORD_PATTERN.test(name);
}

/** Whether one name has every distinctive word of the other, as "Usina Boat Ramp" and "Usina". */
export function isSimilarName(left: string, right: string): boolean {
  const [shorter = [], longer = []] = [left, right]
    .map((name) => listDistinctiveWords(name).map((word) => word.replace(/s$/, '')))
    .sort((a, b) => a.length - b.length);
  if (shorter.length === 0) return left === right;
  return shorter.join('') === longer.join('') || shorter.every((word) => longer.includes(word));
}

/** Takes the name as published, because restrictions are often in the remarks. */
export function findRestrictionInName(publishedName: string): DropReason | undefined {
  const name = cleanName(publishedName);
  if (CLOSED_PATTERN.test(publishedName)) return 'closed';
  if (OTHER_FACILITY_PATTERN.test(name) && !/\b(public|marina)\b/i.test(name))
    return 'not a launch';
  if (PRIVATE_PATTERN.test(publishedName)) return 'private';
  if (CLUB_PATTERN.test(name) && !PUBLIC_PATTERN.test(name)) return 'private';
  if (PADDLE_PATTERN.test(publishedName) && !TRAILER_AND_PADDLE_PATTERN.test(publishedName))
    return 'paddle-only';
  return undefined;
}
