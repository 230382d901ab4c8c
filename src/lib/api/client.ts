import { create, type AxiosRequestConfig } from 'axios';
import * as v from 'valibot';

import { getServices } from '@/services/registry';
import { recordServerReply, setIsServerFailing } from '@/stores/connectivity';

import { toApiError } from './errors';

const REQUEST_TIMEOUT_MS = 15_000;
const SLOW_REQUEST_MS = 6_000;

const httpClient = create({ timeout: REQUEST_TIMEOUT_MS });

/** Calls our server and validates the reply against `schema`. Rejects only with `ApiError`. */
export async function requestApi<Body>(
  schema: v.GenericSchema<unknown, Body>,
  config: AxiosRequestConfig,
): Promise<Body> {
  const slowRequestTimer = setTimeout(() => setIsServerFailing(true), SLOW_REQUEST_MS);
  try {
    const response = await httpClient.request({ ...config, baseURL: getServices().apiUrl });
    const body = v.parse(schema, response.data);
    recordServerReply();
    return body;
  } catch (error) {
    const apiError = toApiError(error);
    setIsServerFailing(apiError.isOutage);
    throw apiError;
  } finally {
    clearTimeout(slowRequestTimer);
  }
}
