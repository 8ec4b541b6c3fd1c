import { common, launchKind, verdict } from './strings/common';
import { favorites, search } from './strings/search';
import { shell } from './strings/shell';

export const STRING_CATALOG = {
  common,
  favorites,
  launchKind,
  search,
  shell,
  verdict,
} as const;
