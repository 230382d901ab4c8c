import { addDefaultOptions, createSmtpMailer } from '@tickpane/server/accounts/smtpMailer';
import { describe, expect, it } from 'vitest';

import { setUpSharedStack } from '../support/testStack';
import {
  generateEmail,
  getAccountStatus,
  getAuthorizeUrl,
  postForm,
  requestCode,
  signIn,
} from './signInFlow';

describe('the SMTP mailer', () => {
  const stack = setUpSharedStack();

  async function requestCodeDuringOutage(email) {
    await stack.control.inject({ method: 'PUT', url: '/switches/mail', body: { outage: true } });
    const response = await postForm(stack, getAuthorizeUrl(), { email });
    await stack.control.inject({ method: 'PUT', url: '/switches/mail', body: { outage: false } });
    return response;
  }

  it('delivers the code with its purpose and lifetime', async () => {
    const email = generateEmail();
    const { code } = await requestCode(stack, email);
    expect((await stack.control.inject('/mail')).json().at(-1)).toMatchObject({
      to: email,
      subject: `${code} is your code to sign in to Tickpane`,
      text: expect.stringContaining('expires in 10 minutes'),
    });
  });

  it('explains an outage and keeps the typed address', async () => {
    const email = generateEmail();
    const response = await requestCodeDuringOutage(email);
    expect(response.statusCode).toBe(503);
    expect(response.body).toContain('We couldn’t send the email.');
    expect(response.body).toContain(`value="${email}"`);
  });

  it('recovers from an outage without counting the failures against the address', async () => {
    const email = generateEmail();
    for (let count = 0; count < 5; count++) await requestCodeDuringOutage(email);
    expect(await getAccountStatus(await signIn(stack, email))).toBe(200);
  });

  it('names MAIL_FROM when it is missing', () => {
    expect(() => createSmtpMailer({ ...stack.context.settings, MAIL_FROM: undefined })).toThrow(
      'MAIL_FROM is required',
    );
  });

  it('sends nothing in plain text when TLS is required', async () => {
    const { settings } = stack.context;
    const mailer = createSmtpMailer({
      ...settings,
      SMTP_URL: `${settings.SMTP_URL}?requireTLS=true`,
    });
    await expect(
      mailer.sendMail({ to: generateEmail(), subject: 'Code', text: '123456' }),
    ).rejects.toMatchObject({ code: 'ETLS' });
  });

  it.each([
    ['smtp://mail.example.com:587', 'true'],
    ['smtp://mail.example.com?requireTLS=false', 'false'],
    ['smtp://localhost:25', 'false'],
  ])('sets requireTLS for %s to %s', (smtpUrl, expected) => {
    expect(new URL(addDefaultOptions(smtpUrl)).searchParams.get('requireTLS')).toBe(expected);
  });
});

describe('without SMTP_URL', () => {
  const stack = setUpSharedStack({ environment: { SMTP_URL: '' } });

  it('says that sign-in is unavailable', async () => {
    const response = await stack.app.inject(getAuthorizeUrl());
    expect(response.statusCode).toBe(503);
    expect(response.body).toContain('Sign-in is unavailable');
  });
});
