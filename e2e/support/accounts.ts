import { randomUUID } from 'node:crypto';

export const PASSWORD = 'depot-to-terminus';

export const newEmail = () => `${randomUUID().slice(0, 8)}@example.org`;

/** Calls give the answer's body, and throw on any status but 2xx. */
export function apiClient(url, token?) {
  async function send(method, path, body?) {
    const answer = await fetch(url + path, {
      method,
      headers: {
        ...(token && { authorization: `Bearer ${token}` }),
        ...(body && { 'content-type': 'application/json' }),
      },
      body: body && JSON.stringify(body),
    });
    const text = await answer.text();
    if (!answer.ok) throw new Error(`${method} ${path} answered ${answer.status}: ${text}`);
    return text ? JSON.parse(text) : null;
  }
  return {
    get: (path) => send('GET', path),
    post: (path, body) => send('POST', path, body),
    put: (path, body) => send('PUT', path, body),
    delete: (path, body) => send('DELETE', path, body),
    /** Posts a diary record under a new id. */
    add: (path, record) => send('POST', path, { id: randomUUID(), ...record }),
  };
}

async function openAccount(server, path, email) {
  const { token } = await apiClient(server.url).post(path, { email, password: PASSWORD });
  return { email, password: PASSWORD, token, api: apiClient(server.url, token) };
}

/** A new account with no profile yet. */
export const register = (server) => openAccount(server, '/auth/register', newEmail());

/** A man of 40, 180 cm and 80 kg in the medium group, whose target is 2,600 kcal. */
export async function createDriver(server, today, { kg = 80, weighedOn = today, ...profile } = {}) {
  const driver = await register(server);
  await driver.api.put('/profile', {
    heightCm: 180,
    birthDate: `${Number(today.slice(0, 4)) - 40}-01-01`,
    gender: 'male',
    occupationGroup: 'bus',
    activityLevel: 'medium',
    changedOn: weighedOn,
    ...profile,
  });
  await driver.api.add('/weights', { date: weighedOn, kg });
  return driver;
}

/** An editor, made the way an operator makes one. */
export async function createEditor(server) {
  const email = newEmail();
  const printed = await server.cli('add-editor', email);
  const code = printed.split('\n').at(-1);
  await apiClient(server.url).post('/auth/reset/confirm', { email, code, password: PASSWORD });
  return openAccount(server, '/auth/login', email);
}

/** Signs in through the screen, and waits until the app has let the account in. */
export async function signIn(page, { email, password }) {
  await page.goto('/sign-in');
  await page.getByLabel('E-mail', { exact: true }).fill(email);
  const passwordField = page.getByLabel('Password', { exact: true });
  await passwordField.fill(password);
  await page.getByRole('button', { name: 'Sign in', exact: true }).click();
  await passwordField.waitFor({ state: 'detached' });
}
