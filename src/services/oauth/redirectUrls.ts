/** Where the `appleSignInRelay` function sends the browser. */
export const APPLE_RETURN_URL = 'rafters://auth/apple';
const GOOGLE_REDIRECT_PATH = ':/oauthredirect';

export function getGoogleRedirectUrl(applicationId: string): string {
  return applicationId + GOOGLE_REDIRECT_PATH;
}

export function isOAuthRedirect(url: string): boolean {
  return url.startsWith(APPLE_RETURN_URL) || url.includes(GOOGLE_REDIRECT_PATH);
}
