import type { FastifyRequest } from 'fastify';
import { pino, type DestinationStream, type Logger } from 'pino';

/**
 * Serializers use allow-lists. Query strings hold sign-in codes and watchlists, and libraries
 * attach request URLs, headers and SQL parameters to their errors.
 */
const serializers = {
  req: (request: FastifyRequest) => ({ method: request.method, route: request.routeOptions.url }),
  err: (error: unknown) =>
    error instanceof Error
      ? { type: error.name, message: error.message, stack: error.stack }
      : { message: String(error) },
};

export function createLogger(level: string, destination?: DestinationStream): Logger {
  return pino({ level, serializers }, destination);
}
