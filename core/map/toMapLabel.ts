/** Reduces `name` to Latin-1, the only range in the bundled glyph file. */
export function toMapLabel(name: string): string {
  return name
    .replace(/[‘’ʻ]/g, "'")
    .replace(/[–—]/g, '-')
    .replace(/[^ -ÿ]/g, (character) => character.normalize('NFD'))
    .replace(/[^ -ÿ]/g, '');
}
