import { fastifyCompress } from '@fastify/compress';
import { fastifyCors } from '@fastify/cors';
import { fastifyRateLimit } from '@fastify/rate-limit';
import { MINUTE_MS } from '@tickpane/core';
import { fastify, LogController, type FastifyBaseLogger } from 'fastify';

import type { ServerContext } from './context';
import { FEATURES } from './features';
import { handleError, handleNotFound, HttpError } from './http/errors';
import { registerHealthRoute } from './http/health';
import { registerOpenApi } from './http/openApi';
import { registerSecurityHeaders } from './http/securityHeaders';
import { compileValidator, type App, type ValibotTypeProvider } from './http/validation';
import type { ServerSettings } from './settings';

const MAX_BODY_BYTES = 128 * 1024;

export async function buildApp(context: ServerContext): Promise<App> {
  const { settings } = context;
  const app = fastify({
    loggerInstance: context.logger as FastifyBaseLogger,
    // The TLS proxy keeps the access log; this process logs failures only.
    logController: new LogController({ disableRequestLogging: true }),
    trustProxy: settings.TRUSTED_PROXIES.length > 0 && settings.TRUSTED_PROXIES,
    bodyLimit: MAX_BODY_BYTES,
    frameworkErrors: handleError,
  }).withTypeProvider<ValibotTypeProvider>();

  app.setValidatorCompiler(compileValidator);
  app.setSerializerCompiler(() => (body) => JSON.stringify(body));
  app.setErrorHandler(handleError);
  app.setNotFoundHandler(handleNotFound);

  registerSecurityHeaders(app);
  await registerPlugins(app, settings);
  await registerOpenApi(app);
  registerHealthRoute(app, context.database);
  for (const feature of FEATURES) {
    await app.register(async (scope: App) => feature.registerRoutes(scope, context));
  }
  return app;
}

async function registerPlugins(app: App, settings: ServerSettings): Promise<void> {
  if (settings.CORS_ORIGINS.length > 0) {
    await app.register(fastifyCors, {
      origin: settings.CORS_ORIGINS,
      methods: ['GET', 'HEAD', 'POST', 'PUT', 'PATCH', 'DELETE'],
    });
  }
  await app.register(fastifyRateLimit, {
    max: settings.RATE_LIMIT_PER_MINUTE,
    timeWindow: MINUTE_MS,
    errorResponseBuilder: (_request, { after }) =>
      new HttpError(429, 'rate_limited', `Too many requests. Try again in ${after}.`),
  });
  await app.register(fastifyCompress, { encodings: ['gzip'], globalDecompression: false });
}
