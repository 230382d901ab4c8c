import type { ApiErrorBody } from '@tickpane/core';
import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';

/** An expected failure. `code` and `message` are sent to the client. */
export class HttpError extends Error {
  constructor(
    readonly statusCode: number,
    readonly code: string,
    message: string,
  ) {
    super(message);
  }
}

export function handleError(
  error: FastifyError | HttpError,
  request: FastifyRequest,
  reply: FastifyReply,
): void {
  if (error instanceof HttpError) {
    sendError(reply, error.statusCode, { code: error.code, message: error.message });
  } else if (error.statusCode && error.statusCode < 500) {
    sendError(reply, error.statusCode, { code: 'invalid_request', message: error.message });
  } else {
    request.log.error({ req: request, err: error }, 'Request failed');
    sendError(reply, 500, { code: 'internal_error', message: 'Internal server error' });
  }
}

export function handleNotFound(request: FastifyRequest, reply: FastifyReply): void {
  sendError(reply, 404, { code: 'not_found', message: `No such ${request.method} route` });
}

function sendError(reply: FastifyReply, statusCode: number, body: ApiErrorBody): void {
  void reply.status(statusCode).type('application/json').send(body);
}
