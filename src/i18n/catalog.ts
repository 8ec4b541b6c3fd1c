import { account } from './strings/account';
import { apiError } from './strings/apiError';
import { auth } from './strings/auth';
import { boats } from './strings/boats';
import { common, launchKind, verdict } from './strings/common';
import { conditions } from './strings/conditions';
import { launch } from './strings/launch';
import { map } from './strings/map';
import { onboarding } from './strings/onboarding';
import { favorites, search } from './strings/search';
import { shell } from './strings/shell';
import { today } from './strings/today';

export const STRING_CATALOG = {
  account,
  apiError,
  auth,
  boats,
  common,
  conditions,
  favorites,
  launch,
  launchKind,
  map,
  onboarding,
  search,
  shell,
  today,
  verdict,
} as const;
