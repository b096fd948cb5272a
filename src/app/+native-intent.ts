import { isOAuthRedirect } from '@/services/oauth/redirectUrls';

/** Android also hands a sign-in redirect to the router, which must stay on the current screen. */
export function redirectSystemPath({ path }: { path: string }): string | null {
  return isOAuthRedirect(path) ? null : path;
}
