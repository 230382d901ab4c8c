import { createHash, randomBytes, randomInt } from 'node:crypto';

import { toTestSession } from '../support/sessions';

const CODE_VERIFIER = 'v'.repeat(128);

const AUTHORIZATION_REQUEST = {
  response_type: 'code',
  client_id: 'tickpane',
  redirect_uri: 'tickpane://signed-in',
  state: 'a1B2c3D4e5',
  code_challenge: createHash('sha256').update(CODE_VERIFIER).digest('base64url'),
  code_challenge_method: 'S256',
};

export function getAuthorizeUrl(overrides = {}) {
  return `/auth/authorize?${new URLSearchParams({ ...AUTHORIZATION_REQUEST, ...overrides })}`;
}

export function generateEmail() {
  return `${randomBytes(6).toString('hex')}@example.com`;
}

/** Each call is a different client unless `options.remoteAddress` is given. */
export function postForm(
  stack,
  url,
  fields,
  options: { remoteAddress?: string; headers?: object } = {},
) {
  return stack.app.inject({
    method: 'POST',
    url,
    remoteAddress: options.remoteAddress ?? `198.51.100.${randomInt(256)}`,
    headers: { 'content-type': 'application/x-www-form-urlencoded', ...options.headers },
    payload: new URLSearchParams(fields).toString(),
  });
}

export function getMessages(stack, email) {
  return stack.standIns.accounts.mailbox.messages.filter((message) => message.to === email);
}

/** Follows the redirect in `response` to the code page, and reads the code from the mailbox. */
export function readChallenge(stack, email, response) {
  const code = getMessages(stack, email).at(-1).subject.slice(0, 6);
  const url = `/auth/${response.headers.location}`;
  return { url, code, incorrectCode: code === '000000' ? '111111' : '000000' };
}

export async function requestCode(stack, email = generateEmail(), url = getAuthorizeUrl()) {
  return readChallenge(stack, email, await postForm(stack, url, { email }));
}

export function submitCode(stack, challenge, code = challenge.code) {
  return postForm(stack, challenge.url, { code });
}

export async function obtainAuthorizationCode(stack, email?: string) {
  const response = await submitCode(stack, await requestCode(stack, email));
  return new URL(response.headers.location).searchParams.get('code');
}

export function exchangeCode(stack, fields, headers = {}) {
  const defaults = {
    grant_type: 'authorization_code',
    client_id: 'tickpane',
    redirect_uri: AUTHORIZATION_REQUEST.redirect_uri,
    code_verifier: CODE_VERIFIER,
  };
  return postForm(stack, '/auth/session', { ...defaults, ...fields }, { headers });
}

/** Runs the whole flow, from the device of `currentSession` if one is given. */
export async function signIn(stack, email = generateEmail(), currentSession?) {
  const code = await obtainAuthorizationCode(stack, email);
  const reply = (await exchangeCode(stack, { code }, currentSession?.headers)).json();
  return toTestSession(stack, { userId: reply.profile.userId, email, token: reply.access_token });
}

export async function getAccountStatus(session) {
  return (await session.sendRequest('GET', '/account')).statusCode;
}
