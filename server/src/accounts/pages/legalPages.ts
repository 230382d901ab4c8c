import { PRIVACY_PATH, TERMS_PATH } from '@tickpane/core';

import type { App } from '../../http/validation';
import { html } from './html';
import { renderPage } from './layout';
import { sendPage } from './pageScope';

const PRIVACY_POLICY = html`
  <p>
    We don’t sell your personal data or use it for advertising. Tickpane has no analytics or
    advertising trackers.
  </p>
  <h2>On your phone</h2>
  <p>
    Watchlists, widgets and settings are stored on your phone. The app sends their symbols to our
    server to get prices, charts and news. Those requests aren’t tied to your account.
  </p>
  <h2>On our server</h2>
  <ul>
    <li>Your alerts, their history and your phone’s notification token.</li>
    <li>Your email address, if you sign in.</li>
    <li>Your subscription’s store identifier and dates. We never see payment details.</li>
    <li>Balances, holdings, daily values and digests, if you link a brokerage.</li>
    <li>Hashes of network and email addresses, for about a day, to limit abuse.</li>
  </ul>
  <h2>Who else handles it</h2>
  <ul>
    <li>SnapTrade links your brokerage, read-only. We never see your brokerage password.</li>
    <li>Apple and Google take payments and deliver notifications.</li>
    <li>Our mail server delivers your codes.</li>
    <li>
      On the AI plan, a language model that we host may read the alerts you write and the facts in
      your digest.
    </li>
  </ul>
  <h2>Deleting your data</h2>
  <p>
    In Settings you can disconnect a brokerage, delete synced data or delete your account. You can
    also <a href="../auth/delete-account">delete your account on the web</a>.
  </p>
  <p>
    Without an account, your data is deleted after 180 days without use, unless your phone still
    receives alerts. A subscription’s record is deleted 60 days after it ends.
  </p>
`;

const TERMS_OF_USE = html`
  <h2>Information only</h2>
  <p>
    Tickpane gives no investment advice, isn’t a broker and can’t place trades. Your investment
    decisions are your own.
  </p>
  <h2>Data and alerts</h2>
  <p>
    Prices, news, holdings and digests may be delayed, incomplete or wrong. Alerts may arrive late
    or not at all. Check with your broker before you act. Market data is for your personal use.
  </p>
  <h2>Subscriptions</h2>
  <p>
    The App Store or Google Play bills you the price shown when you buy, and handles refunds. A
    subscription, including a free trial, renews automatically unless you cancel it in the store at
    least 24 hours before the period ends.
  </p>
  <p>
    When a plan ends, its features lock and your data is kept. Deleting the app or your account
    doesn’t cancel a subscription.
  </p>
  <h2>Your account</h2>
  <p>
    Anyone who can read your email can sign in as you, so keep it secure. Link only brokerage
    accounts that you’re allowed to view.
  </p>
`;

const LEGAL_PAGES = [
  { path: PRIVACY_PATH, title: 'Privacy Policy', content: PRIVACY_POLICY },
  { path: TERMS_PATH, title: 'Terms of Use', content: TERMS_OF_USE },
];

export function registerLegalPages(app: App, supportEmail: string | undefined): void {
  const contact = supportEmail
    ? html`<h2>Contact</h2>
        <p><a href="mailto:${supportEmail}">${supportEmail}</a></p>`
    : null;
  for (const { path, title, content } of LEGAL_PAGES) {
    const page = renderPage(title, html`${content}${contact}`);
    app.get(path, { schema: { summary: title } }, (_request, reply) => sendPage(reply, page));
  }
}
