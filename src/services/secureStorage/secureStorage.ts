type SecretKey = 'tickpane.sessionToken' | 'tickpane.pendingSignIn' | 'tickpane.tokenToRevoke';

/** Encrypted storage for secrets. It is readable from background tasks. */
export interface SecureStorage {
  getItem(key: SecretKey): Promise<string | null>;
  setItem(key: SecretKey, value: string): Promise<void>;
  removeItem(key: SecretKey): Promise<void>;
}
