import { account } from './strings/account';
import { apiError } from './strings/apiError';
import { auth } from './strings/auth';
import { boats } from './strings/boats';
import { common, launchKind, verdict } from './strings/common';
import { onboarding } from './strings/onboarding';
import { favorites, search } from './strings/search';
import { shell } from './strings/shell';

export const STRING_CATALOG = {
  account,
  apiError,
  auth,
  boats,
  common,
  favorites,
  launchKind,
  onboarding,
  search,
  shell,
  verdict,
} as const;
