import { I18n } from 'i18n-js';

import { STRING_CATALOG } from './catalog';

type Catalog = typeof STRING_CATALOG;

interface PluralForms {
  one: string;
  other: string;
}

/** The dotted path of every message under `Node`. */
type MessagePath<Node> = {
  [Key in keyof Node & string]: Node[Key] extends string | PluralForms
    ? Key
    : `${Key}.${MessagePath<Node[Key]>}`;
}[keyof Node & string];

type MessageAt<Node, Path> = Path extends `${infer Head}.${infer Rest}`
  ? MessageAt<Node[Head & keyof Node], Rest>
  : Node[Path & keyof Node];

type PlaceholderName<Message> = Message extends PluralForms
  ? 'count' | PlaceholderName<Message['other']>
  : Message extends `${string}{{${infer Name}}}${infer Rest}`
    ? Name | PlaceholderName<Rest>
    : never;

type PlaceholderArguments<Message> = [PlaceholderName<Message>] extends [never]
  ? []
  : [values: Record<PlaceholderName<Message>, string | number>];

const i18n = new I18n({ en: STRING_CATALOG });

/** Returns the message at `key`. An unknown key or a missing `{{placeholder}}` is a type error. */
export function translate<Key extends MessagePath<Catalog>>(
  key: Key,
  ...[values]: PlaceholderArguments<MessageAt<Catalog, Key>>
): string {
  return i18n.t(key, values);
}
