import { X509Certificate } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { APPLICATION_ID } from '@tickpane/core';
import { JWT } from 'google-auth-library';
import * as v from 'valibot';

import type { ServerSettings } from '../settings';
import { SettingsError } from '../settingSchemas';
import { createAppleVerifier } from './appleVerifier';
import { createGoogleVerifier, GOOGLE_TIMEOUT_MS } from './googleVerifier';
import type { AppleVerifier, StoreVerifier, StoreVerifiers } from './storeVerifiers';

const ServiceAccountSchema = v.object({ client_email: v.string(), private_key: v.string() });

export function createStoreVerifiers(settings: ServerSettings): StoreVerifiers {
  return { apple: configureApple(settings), google: configureGoogle(settings) };
}

function configureApple(settings: ServerSettings): AppleVerifier | null {
  const { APPLE_APP_ID: appAppleId, APPLE_ROOT_CERTIFICATE_FILES: paths } = settings;
  if (!appAppleId && paths.length === 0) return null;
  if (!appAppleId || paths.length === 0) {
    throw new SettingsError('APPLE_APP_ID and APPLE_ROOT_CERTIFICATE_FILES must be set together');
  }
  return createAppleVerifier({
    rootCertificates: paths.map(readCertificate),
    bundleId: APPLICATION_ID,
    appAppleId,
    hasOnlineChecks: true,
  });
}

function readCertificate(path: string): Buffer {
  try {
    return new X509Certificate(readFileSync(path)).raw;
  } catch {
    throw new SettingsError('APPLE_ROOT_CERTIFICATE_FILES must list readable X.509 certificates');
  }
}

function configureGoogle(settings: ServerSettings): StoreVerifier | null {
  if (!settings.GOOGLE_SERVICE_ACCOUNT_FILE) return null;
  const serviceAccount = readServiceAccount(settings.GOOGLE_SERVICE_ACCOUNT_FILE);
  const client = new JWT({
    email: serviceAccount.client_email,
    key: serviceAccount.private_key,
    scopes: ['https://www.googleapis.com/auth/androidpublisher'],
    transporterOptions: { timeout: GOOGLE_TIMEOUT_MS },
  });
  return createGoogleVerifier({
    apiUrl: 'https://androidpublisher.googleapis.com',
    packageName: APPLICATION_ID,
    getAuthHeaders: () => client.getRequestHeaders(),
  });
}

function readServiceAccount(path: string): v.InferOutput<typeof ServiceAccountSchema> {
  try {
    return v.parse(ServiceAccountSchema, JSON.parse(readFileSync(path, 'utf8')));
  } catch {
    throw new SettingsError('GOOGLE_SERVICE_ACCOUNT_FILE must be a readable JSON key file');
  }
}
