import type { ChallengeRequest } from '../signIn/emailChallenges';
import { html, type Html } from './html';
import { renderFieldError, renderPage } from './layout';
import { BILLING_NOTICE } from './messagePages';
import { getEmailPageUrl } from './urls';

export function renderEmailPage(
  { email, authorization }: ChallengeRequest,
  error: string | null = null,
): Html {
  const form = html`<form method="post" action="${getEmailPageUrl(authorization)}" novalidate>
    <label for="email">Email address</label>
    <input
      id="email"
      name="email"
      type="email"
      value="${email}"
      autocomplete="email"
      autocapitalize="none"
      enterkeyhint="send"
      aria-invalid="${String(error !== null)}"
      aria-describedby="error"
      required
      autofocus
    />
    ${renderFieldError(error)}
    <button>Email me a code</button>
  </form>`;

  if (authorization) {
    return renderPage(
      'Sign in',
      html`<p>We’ll email you a six-digit code. There’s no password to remember.</p>
        ${form}
        <p class="footnote">New here? This creates your account.</p>`,
    );
  }
  return renderPage(
    'Delete your account',
    html`<p>
        This permanently deletes your account, alerts, portfolio data and digests, and disconnects
        your brokerages. First we’ll email you a code to check that it’s you.
      </p>
      ${BILLING_NOTICE} ${form}`,
  );
}
