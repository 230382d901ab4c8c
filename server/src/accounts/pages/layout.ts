import { html, type Html } from './html';
import { PAGE_SCRIPT } from './script';
import { PAGE_STYLES } from './styles';

// Built outside the template, because the Content-Security-Policy hashes their exact text.
const STYLE_ELEMENT: Html = { markup: `<style>${PAGE_STYLES}</style>` };
const SCRIPT_ELEMENT: Html = { markup: `<script type="module">${PAGE_SCRIPT}</script>` };

const LOGO = html`<svg viewBox="-30 -30 160 160" fill="#fff" aria-hidden="true">
  <rect x="-30" y="-30" width="160" height="160" rx="40" fill="#2447C9" />
  <g opacity=".36">
    <rect width="47" height="47" rx="13" />
    <rect x="53" width="47" height="47" rx="13" />
    <rect y="53" width="47" height="47" rx="13" />
    <rect x="53" y="53" width="47" height="47" rx="13" />
  </g>
  <g fill="none" stroke-linecap="round" stroke-linejoin="round">
    <path d="M17 54 40 75 81 23" stroke="#2447C9" stroke-width="20" />
    <circle cx="81" cy="23" r="14.5" fill="#2447C9" />
    <path d="M17 54 40 75 81 23" stroke="#fff" stroke-width="11" />
  </g>
  <circle cx="81" cy="23" r="10" />
</svg>`;

export function renderPage(title: string, content: Html): Html {
  return html`<!doctype html>
    <html lang="en">
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <meta name="color-scheme" content="light dark" />
        <title>${title} · Tickpane</title>
        ${STYLE_ELEMENT} ${SCRIPT_ELEMENT}
      </head>
      <body>
        <header>${LOGO} Tickpane</header>
        <main>
          <h1>${title}</h1>
          ${content}
        </main>
        <footer>
          <a href="../legal/privacy">Privacy</a>
          <a href="../legal/terms">Terms</a>
        </footer>
      </body>
    </html>`;
}

/** Fields refer to it with `aria-describedby="error"`. */
export function renderFieldError(message: string | null): Html {
  return html`<p id="error" role="alert">${message}</p>`;
}
