import { describe, expect, it } from 'vitest';

import { createAccountSession } from '../support/sessions';
import { setUpSharedStack } from '../support/testStack';
import {
  generateEmail,
  getAuthorizeUrl,
  getMessages,
  postForm,
  readChallenge,
  requestCode,
  submitCode,
} from './signInFlow';

const stack = setUpSharedStack({ appOrigins: ['http://localhost:8081'] });

function advanceClock(seconds) {
  stack.clock.freezeAt(stack.clock.now() + seconds * 1000);
}

function requestResend(challenge) {
  return postForm(stack, challenge.url.replace('/code?', '/resend?'), {});
}

describe('the authorization request', () => {
  it.each([
    { redirect_uri: 'https://other.example/signed-in' },
    { redirect_uri: 'tickpane://signed-in/extra' },
    { redirect_uri: 'http://localhost:8081/signed-in?next=1' },
    { code_challenge_method: 'plain' },
    { code_challenge: '' },
    { client_id: 'other' },
    { response_type: 'token' },
    { state: 'a\0b' },
  ])('gets an error page for %j', async (overrides) => {
    const response = await stack.app.inject(getAuthorizeUrl(overrides));
    expect(response.statusCode).toBe(400);
    expect(response.body).toContain('This link doesn’t work');
  });

  it('gets the headers that let a popup return to the app', async () => {
    const { headers } = await stack.app.inject(getAuthorizeUrl());
    expect(headers['cross-origin-opener-policy']).toBe('unsafe-none');
    expect(headers['content-security-policy']).toContain(
      "form-action 'self' tickpane: http://localhost:8081",
    );
  });
});

describe('the email form', () => {
  it.each([
    '',
    'name',
    'name@host',
    'a@example.com, b@example.com',
    'a@example.com\r\nBcc: b@example.com',
    'a\0@example.com',
    `${'a'.repeat(250)}@example.com`,
  ])('refuses the address %j', async (email) => {
    const response = await postForm(stack, getAuthorizeUrl(), { email });
    expect(response.statusCode).toBe(422);
    expect(response.body).toContain('Enter an email address like');
  });

  it('keeps refused text in the field, escaped', async () => {
    const response = await postForm(stack, getAuthorizeUrl(), { email: '"><b>' });
    expect(response.body).toContain('value="&quot;&gt;&lt;b&gt;"');
  });

  it('ignores letter case and surrounding spaces', async () => {
    await postForm(stack, getAuthorizeUrl(), { email: " O'Neil+Stocks@Example.COM " });
    expect(getMessages(stack, "o'neil+stocks@example.com")).toHaveLength(1);
  });

  it('shows the same page for a known and an unknown address', async () => {
    async function getCodePage(email) {
      const { body } = await stack.app.inject((await requestCode(stack, email)).url);
      return body.replace(email, '').replaceAll(/challenge=[\w-]+/g, '');
    }
    const account = await createAccountSession(stack);
    expect(await getCodePage(account.email)).toBe(await getCodePage(generateEmail()));
  });
});

describe('an emailed code', () => {
  it('redirects to the app with an authorization code and the state', async () => {
    const response = await submitCode(stack, await requestCode(stack));
    expect(response.headers.location).toMatch(
      /^tickpane:\/\/signed-in\?code=[\w-]{43}&state=a1B2c3D4e5$/,
    );
  });

  it('works once, even when submitted concurrently', async () => {
    const challenge = await requestCode(stack);
    const responses = await Promise.all([1, 2, 3].map(() => submitCode(stack, challenge)));
    expect(responses.filter((response) => response.statusCode === 303)).toHaveLength(1);
  });

  it.each([
    [599, 303],
    [600, 422],
  ])('submitted after %i seconds gets status %i', async (seconds, status) => {
    const challenge = await requestCode(stack);
    advanceClock(seconds);
    expect((await submitCode(stack, challenge)).statusCode).toBe(status);
  });

  it.each([
    [4, 303],
    [5, 422],
  ])('submitted after %i incorrect guesses gets status %i', async (length, status) => {
    const challenge = await requestCode(stack);
    await Promise.all(
      Array.from({ length }, () => submitCode(stack, challenge, challenge.incorrectCode)),
    );
    expect((await submitCode(stack, challenge)).statusCode).toBe(status);
  });

  it('is not resent within 30 seconds', async () => {
    const email = generateEmail();
    const challenge = await requestCode(stack, email);
    advanceClock(29);
    await requestResend(challenge);
    expect(getMessages(stack, email)).toHaveLength(1);
  });

  it('stops working once a new one is sent', async () => {
    const challenge = await requestCode(stack);
    advanceClock(30);
    await requestResend(challenge);
    expect((await submitCode(stack, challenge)).statusCode).toBe(410);
  });

  it('is announced as new after a resend', async () => {
    const challenge = await requestCode(stack);
    advanceClock(30);
    const { headers } = await requestResend(challenge);
    expect((await stack.app.inject(`/auth/${headers.location}`)).body).toContain('New code sent');
  });

  it('can be replaced after it expires', async () => {
    const email = generateEmail();
    const expiredChallenge = await requestCode(stack, email);
    advanceClock(900);
    const challenge = readChallenge(stack, email, await requestResend(expiredChallenge));
    expect((await submitCode(stack, challenge)).statusCode).toBe(303);
  });
});
