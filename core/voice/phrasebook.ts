import { addArticle } from './grammar';
import { requireDefined } from '../requireDefined';

export type Tense = 'present' | 'past' | 'future';

interface BaseTraits {
  tense: Tense;
}

interface Rule<Traits> {
  /** Each trait must equal the given value, or one of the given values. Omit for the default. */
  when?: { [Name in keyof Traits]?: Traits[Name] | readonly Traits[Name][] };
  /**
   * Interchangeable templates. `{name}` inserts another phrase or a value, `[is|was]` selects the
   * second form in the past tense, and `a(n)` agrees with the word after it.
   */
  variants: readonly string[];
}

/** Maps a phrase name to its rules. The first rule that matches is used. */
export type Phrasebook<Traits> = Record<string, readonly Rule<Traits>[]>;

/** Inserted verbatim. A value may be undefined only when no matching rule refers to it. */
export type PhraseValues = Record<string, string | undefined>;

export interface PhraseContext<Traits> {
  /** Select the rules. */
  traits: Traits;
  values: PhraseValues;
  /** Selects among a rule's variants, modulo their count. Default: 0. */
  variantIndex?: number;
}

const PLACEHOLDER_PATTERN = /\{(\w+)\}/g;
const TENSE_PATTERN = /\[([^|\]]*)\|([^\]]*)\]/g;
const ARTICLE_PATTERN = /a\(n\) (\S+)/g;
/** Matches the spaces that an empty placeholder leaves behind. */
const EXTRA_SPACE_PATTERN = /^ +| +(?=[ ,.;:]|$)/g;

const partsByTemplate = new Map<string, Record<'past' | 'other', string[]>>();

/** Returns literal text at the even indexes and placeholder names at the odd ones. */
function splitTemplate(template: string, tense: Tense): string[] {
  let parts = partsByTemplate.get(template);
  if (!parts) {
    parts = {
      past: template.replace(TENSE_PATTERN, '$2').split(PLACEHOLDER_PATTERN),
      other: template.replace(TENSE_PATTERN, '$1').split(PLACEHOLDER_PATTERN),
    };
    partsByTemplate.set(template, parts);
  }
  return tense === 'past' ? parts.past : parts.other;
}

function matchesTraits<Traits>({ when }: Rule<Traits>, traits: Traits): boolean {
  for (const name in when) {
    const expected: unknown = when[name as keyof Traits];
    const actual = traits[name as keyof Traits];
    if (Array.isArray(expected) ? !expected.includes(actual) : expected !== actual) return false;
  }
  return true;
}

function expandPhrase<Traits extends BaseTraits>(
  phrasebook: Phrasebook<Traits>,
  name: string,
  context: PhraseContext<Traits>,
): string {
  const { traits, values, variantIndex = 0 } = context;
  const rules = phrasebook[name];
  if (!rules) return requireDefined(values[name], `value for placeholder {${name}}`);

  const rule = rules.find((candidate) => matchesTraits(candidate, traits));
  const { variants } = requireDefined(rule, `matching rule for phrase "${name}"`);
  const template = requireDefined(
    variants[variantIndex % variants.length],
    `variant for phrase "${name}"`,
  );
  return splitTemplate(template, traits.tense).reduce(
    (text, part, index) =>
      text + (index % 2 === 0 ? part : expandPhrase(phrasebook, part, context)),
  );
}

/** Expands the phrase `name` recursively. The caller capitalizes the result. */
export function renderPhrase<Traits extends BaseTraits>(
  phrasebook: Phrasebook<Traits>,
  name: string,
  context: PhraseContext<Traits>,
): string {
  return expandPhrase(phrasebook, name, context)
    .replace(EXTRA_SPACE_PATTERN, '')
    .replace(ARTICLE_PATTERN, (_, nextWord: string) => addArticle(nextWord));
}
