import { randomUUID } from 'node:crypto';

import { create as createAxios, type CreateAxiosDefaults } from 'axios';

export const PASSWORD = 'correct horse battery';
export const SKIFF_INPUT = { name: 'Mullet', lengthFt: 16, hull: 'skiff' };

export const createEmailAddress = () => `${randomUUID()}@example.com`;

/** Creates axios clients that resolve for every status. `defaults` names the API to call. */
export function createApiClients(defaults: CreateAxiosDefaults) {
  const createClient = (token?: string) =>
    createAxios({
      ...defaults,
      headers: token ? { Authorization: `Bearer ${token}` } : {},
      proxy: false,
      validateStatus: null,
    });
  const visitor = createClient();

  /** Creates an account through the API and returns a client that is signed in to it. */
  async function signUp(email = createEmailAddress()) {
    const { status, data } = await visitor.post('/auth/sign-up', { email, password: PASSWORD });
    if (status !== 200) throw new Error(`Sign-up failed with status ${status}: ${data.code}`);
    return { id: data.user.id, email, token: data.token, client: createClient(data.token) };
  }

  return { visitor, createClient, signUp };
}
