import { html } from './html';
import { renderPage } from './layout';

export const BILLING_NOTICE = html`<p class="notice">
  Deleting your account doesn’t cancel a subscription. The App Store or Google Play keeps billing
  you until you cancel it there.
</p>`;

export const ACCOUNT_DELETED_PAGE = renderPage(
  'Account deleted',
  html`<p>Tickpane no longer has an account for this address. Watchlists stay on your phone.</p>
    ${BILLING_NOTICE}`,
);

export const INVALID_LINK_PAGE = renderPage(
  'This link doesn’t work',
  html`<p>It may have expired or been used already. Close this page and start again.</p>`,
);

export const MAIL_UNAVAILABLE_PAGE = renderPage(
  'Sign-in is unavailable',
  html`<p>
    Tickpane can’t send email codes right now. Watchlists, widgets and alerts work without an
    account.
  </p>`,
);

export const SERVER_ERROR_PAGE = renderPage(
  'Something went wrong',
  html`<p>We couldn’t finish that. Go back and try again in a minute.</p>`,
);
