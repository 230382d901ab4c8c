import type { App } from './validation';

const SECURITY_HEADERS = {
  'strict-transport-security': 'max-age=31536000; includeSubDomains',
  'x-content-type-options': 'nosniff',
  // A reply in a phone's disk cache would outlive sign-out and account deletion.
  'cache-control': 'no-store',
};

/** The headers that every reply needs. HTML pages add their own in their scope. */
export function registerSecurityHeaders(app: App): void {
  app.addHook('onRequest', (_request, reply, done) => {
    reply.headers(SECURITY_HEADERS);
    done();
  });
}
