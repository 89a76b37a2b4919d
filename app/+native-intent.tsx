import { OAUTH_REDIRECT_PATH } from '@/lib/services/sync';

/** Android also hands Google's redirect to the router, which has no screen for it. */
export function redirectSystemPath({ path }: { path: string }): string | null {
  const [pathWithoutQuery] = path.split('?');
  return pathWithoutQuery.endsWith(OAUTH_REDIRECT_PATH) ? null : path;
}
