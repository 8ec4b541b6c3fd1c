export interface DevAddresses {
  apiUrl: string;
  controlUrl: string;
}

export interface DevPorts {
  app: number;
  api: number;
  control: number;
}

/** The ports are consecutive, so the app can derive the others from the one that served it. */
export function getDevPorts(appPortText: string | undefined): DevPorts {
  const app = Number(appPortText || 8081);
  if (!Number.isInteger(app) || app < 1 || app > 65_533) {
    throw new Error(`DEV_PORT must be an integer from 1 to 65533, received "${appPortText}"`);
  }
  return { app, api: app + 1, control: app + 2 };
}
