import { account } from './strings/account';
import { apiError } from './strings/apiError';
import { auth } from './strings/auth';
import { boats } from './strings/boats';
import { common, launchKind, verdict } from './strings/common';
import { conditions } from './strings/conditions';
import { launch } from './strings/launch';
import { camera, launchTabs, outlook, routeCheck } from './strings/launchTabs';
import { map } from './strings/map';
import { onboarding } from './strings/onboarding';
import { favorites, search } from './strings/search';
import { shell } from './strings/shell';
import { paywall, subscription } from './strings/subscription';
import { today } from './strings/today';
import { trip } from './strings/trip';

export const STRING_CATALOG = {
  account,
  apiError,
  auth,
  boats,
  camera,
  common,
  conditions,
  favorites,
  launch,
  launchKind,
  launchTabs,
  map,
  onboarding,
  outlook,
  paywall,
  routeCheck,
  search,
  shell,
  subscription,
  today,
  trip,
  verdict,
} as const;
