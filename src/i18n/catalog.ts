import { common, launchKind, verdict } from './strings/common';
import { shell } from './strings/shell';

export const STRING_CATALOG = {
  common,
  launchKind,
  shell,
  verdict,
} as const;
