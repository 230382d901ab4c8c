import type { AuthorizationRequest } from '../signIn/authorizationRequest';

// Links between pages are relative, so they also work when a proxy mounts the API under a path.

export function getEmailPageUrl(authorization: AuthorizationRequest | null): string {
  return authorization ? `authorize?${new URLSearchParams(authorization)}` : 'delete-account';
}

export function getCodePageUrl(challengeToken: string): string {
  return `code?challenge=${challengeToken}`;
}
