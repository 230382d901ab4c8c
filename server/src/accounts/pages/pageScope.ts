import { createHash } from 'node:crypto';
import { fastifyHelmet } from '@fastify/helmet';
import type { FastifyError, FastifyReply } from 'fastify';

import { HttpError } from '../../http/errors';
import type { App } from '../../http/validation';
import type { Html } from './html';
import { INVALID_LINK_PAGE, SERVER_ERROR_PAGE } from './messagePages';
import { PAGE_SCRIPT } from './script';
import { PAGE_STYLES } from './styles';

export const FORM_CONTENT_TYPES = ['application/x-www-form-urlencoded'];

/** Gives the routes in `scope` HTML error pages and the security headers that sign-in needs. */
export async function configurePageScope(
  scope: App,
  redirectUris: readonly string[],
): Promise<void> {
  const directives = {
    defaultSrc: ["'none'"],
    baseUri: ["'none'"],
    frameAncestors: ["'none'"],
    styleSrc: [toHashSource(PAGE_STYLES)],
    scriptSrc: [toHashSource(PAGE_SCRIPT)],
    // Browsers also apply form-action to the redirect that follows a submission.
    formAction: ["'self'", ...redirectUris.map(toRedirectSource)],
  };

  await scope.register(fastifyHelmet, {
    contentSecurityPolicy: { useDefaults: false, directives },
    // Any stricter policy makes a sign-in popup look closed to the window that opened it.
    crossOriginOpenerPolicy: { policy: 'unsafe-none' },
  });

  scope.setErrorHandler((error: FastifyError, request, reply) => {
    const { statusCode = 500 } = error;
    if (statusCode >= 500) request.log.error({ req: request, err: error }, 'Page request failed');
    const isTemporary = statusCode >= 500 || statusCode === 429;
    return sendPage(reply.status(statusCode), isTemporary ? SERVER_ERROR_PAGE : INVALID_LINK_PAGE);
  });
}

export function sendPage(reply: FastifyReply, page: Html): FastifyReply {
  return reply.type('text/html; charset=utf-8').send(page.markup);
}

/** Shows the message of an expected `error` in its form. Rethrows any other error. */
export function sendFormError(
  reply: FastifyReply,
  error: unknown,
  renderForm: (message: string) => Html,
): FastifyReply {
  if (!(error instanceof HttpError)) throw error;
  return sendPage(reply.status(error.statusCode), renderForm(error.message));
}

function toHashSource(inlineContent: string): string {
  return `'sha256-${createHash('sha256').update(inlineContent).digest('base64')}'`;
}

function toRedirectSource(redirectUri: string): string {
  const { protocol, origin } = new URL(redirectUri);
  return protocol.startsWith('http') ? origin : protocol;
}
