import {
  CODE_LENGTH,
  CODE_LIFETIME_MINUTES,
  getResendDelaySeconds,
  type EmailChallenge,
} from '../signIn/emailChallenges';
import { html, type Html } from './html';
import { renderFieldError, renderPage } from './layout';
import { getCodePageUrl, getEmailPageUrl } from './urls';

const CODE_BOXES = Array.from({ length: CODE_LENGTH }, () => html`<span></span>`);
const SIGN_IN_BUTTON = html`<button>Sign in</button>`;
const DELETE_BUTTON = html`<button class="danger">Delete my account</button>`;

export function renderCodePage(
  challenge: EmailChallenge,
  now: number,
  { error = null, isResent = false }: { error?: string | null; isResent?: boolean },
): Html {
  const { token, email, authorization } = challenge;
  return renderPage(
    isResent ? 'New code sent' : 'Check your email',
    html`<p>
        We sent a code to <strong>${email}</strong>. It works for ${CODE_LIFETIME_MINUTES} minutes.
        ${isResent ? 'The previous code no longer works.' : ''}
      </p>
      <form method="post" action="${getCodePageUrl(token)}">
        <label for="code">Six-digit code</label>
        <div class="code">
          <input
            id="code"
            name="code"
            inputmode="numeric"
            autocomplete="one-time-code"
            pattern="[0-9]{${CODE_LENGTH}}"
            data-auto-submit="${String(authorization !== null)}"
            aria-invalid="${String(error !== null)}"
            aria-describedby="error"
            required
            autofocus
          />
          <div class="boxes" aria-hidden="true">${CODE_BOXES}</div>
        </div>
        ${renderFieldError(error)} ${authorization ? SIGN_IN_BUTTON : DELETE_BUTTON}
      </form>
      <div class="links">
        <form method="post" action="resend?challenge=${token}">
          <button id="resend" data-delay-seconds="${getResendDelaySeconds(challenge, now)}">
            Send a new code
          </button>
        </form>
        <a href="${getEmailPageUrl(authorization)}">Change email</a>
      </div>`,
  );
}
