import { appendToGroup } from '../appendToGroup';
import type { CatalogIndex } from '../catalog/catalogIndex';
import { requireDefined } from '../requireDefined';
import { STATE_NAMES } from './stateNames';
import { createVocabulary, type Vocabulary } from './vocabulary';
import { isSignificantWord, tokenizeCatalogText, WORDS_BY_KIND } from './words';
import type { CatalogLaunch } from '../schemas/catalog';

export type Field = 'name' | 'town' | 'kind' | 'zip' | 'homeWaterway' | 'otherWaterway' | 'state';

/** One distinct value of a field, such as a town's name, with the launches that have it. */
export interface Phrase {
  field: Field;
  /** The words with no separator, for matching regardless of where the spaces were typed. */
  joinedWords: string;
  launchIndexes: readonly number[];
}

/** An inverted index. A launch is identified by its index in `catalog.launches`. */
export interface TextIndex {
  launchCount: number;
  vocabulary: Vocabulary;
  phrasesByWord: ReadonlyMap<string, readonly Phrase[]>;
  /** The number of letters in the significant words of each launch's name. */
  nameLengths: Uint16Array;
}

interface FieldReader {
  field: Field;
  listValues: (launch: CatalogLaunch) => readonly string[];
  tokenize: (value: string) => string[];
}

/** Most reaches of the Intracoastal go by a local name, which has none of these words. */
const ICW_WORDS = ['intracoastal', 'intercoastal', 'icw'];

function createFieldReaders({ waterwaysById }: CatalogIndex): FieldReader[] {
  function tokenizeWaterway(waterwayId: string): string[] {
    const waterway = requireDefined(waterwaysById.get(waterwayId), `waterway ${waterwayId}`);
    return [...tokenizeCatalogText(waterway.name), ...(waterway.type === 'icw' ? ICW_WORDS : [])];
  }
  function tokenizeState(code: string): string[] {
    return [...tokenizeCatalogText(STATE_NAMES[code] ?? ''), code.toLowerCase()];
  }
  return [
    { field: 'name', listValues: ({ name }) => [name], tokenize: tokenizeCatalogText },
    { field: 'town', listValues: ({ town }) => [town], tokenize: tokenizeCatalogText },
    { field: 'state', listValues: ({ state }) => [state], tokenize: tokenizeState },
    { field: 'zip', listValues: ({ zip }) => [zip], tokenize: (zip) => [zip] },
    { field: 'kind', listValues: ({ kind }) => WORDS_BY_KIND[kind], tokenize: (word) => [word] },
    {
      field: 'homeWaterway',
      listValues: ({ waterwayIds }) => waterwayIds.slice(0, 1),
      tokenize: tokenizeWaterway,
    },
    {
      field: 'otherWaterway',
      listValues: ({ waterwayIds }) => waterwayIds.slice(1),
      tokenize: tokenizeWaterway,
    },
  ];
}

function groupLaunchIndexes(
  launches: readonly CatalogLaunch[],
  listValues: FieldReader['listValues'],
): Map<string, number[]> {
  const launchIndexesByValue = new Map<string, number[]>();
  launches.forEach((launch, launchIndex) => {
    for (const value of listValues(launch)) appendToGroup(launchIndexesByValue, value, launchIndex);
  });
  return launchIndexesByValue;
}

export function createTextIndex(catalogIndex: CatalogIndex): TextIndex {
  const { launches } = catalogIndex.catalog;
  const phrasesByWord = new Map<string, Phrase[]>();
  const nameLengths = new Uint16Array(launches.length);

  for (const { field, listValues, tokenize } of createFieldReaders(catalogIndex)) {
    groupLaunchIndexes(launches, listValues).forEach((launchIndexes, value) => {
      const words = tokenize(value);
      const phrase = { field, joinedWords: words.join(''), launchIndexes };
      for (const word of words) appendToGroup(phrasesByWord, word, phrase);
      if (field !== 'name') return;

      const nameLength = words.filter(isSignificantWord).join('').length;
      for (const launchIndex of launchIndexes) nameLengths[launchIndex] = nameLength;
    });
  }
  const vocabulary = createVocabulary([...phrasesByWord.keys()]);
  return { launchCount: launches.length, vocabulary, phrasesByWord, nameLengths };
}
