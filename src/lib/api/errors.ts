import { ApiErrorSchema } from '@tickpane/core';
import { isAxiosError } from 'axios';
import * as v from 'valibot';

import { getText } from '@/i18n';

/** No response arrived, or it did not come from our server (a proxy, a captive portal). */
const UNREACHABLE_CODE = 'unreachable';

/** Codes whose messages are written for programmers. */
const TECHNICAL_CODES = ['internal_error', 'invalid_request'];

export class ApiError extends Error {
  constructor(
    readonly status: number | null,
    readonly code: string,
    message: string,
  ) {
    super(message);
  }

  /** The server as a whole is failing, as opposed to refusing this request. */
  get isOutage(): boolean {
    return this.code === UNREACHABLE_CODE || this.code === 'internal_error';
  }
}

export function toApiError(error: unknown): ApiError {
  const response = isAxiosError(error) ? error.response : undefined;
  if (response && v.is(ApiErrorSchema, response.data)) {
    return new ApiError(response.status, response.data.code, response.data.message);
  }
  return new ApiError(null, UNREACHABLE_CODE, String(error));
}

export function hasStatus(error: unknown, status: number): boolean {
  return error instanceof ApiError && error.status === status;
}

/** A sentence about `error` that is fit to show to the user. */
export function getErrorText(error: unknown): string {
  if (!(error instanceof ApiError) || TECHNICAL_CODES.includes(error.code)) {
    return getText('error.unexpected');
  }
  return error.code === UNREACHABLE_CODE ? getText('error.unreachable') : error.message;
}
