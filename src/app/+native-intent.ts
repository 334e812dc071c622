import { routes } from '@/shared/navigation';

/** An e-mailed sign-in link opens the app at a path of Firebase's own. */
export function redirectSystemPath({ path }: { path: string }): string {
  return path.includes('/__/auth/') ? routes.signIn : path;
}
