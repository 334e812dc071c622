import { router } from 'expo-router';
import { routes } from './routes';

/** A screen opened by a link has nothing behind it, so Back leads Home. */
export function goBack(): void {
  if (router.canGoBack()) router.back();
  else router.replace(routes.home);
}

export function goHome(): void {
  if (router.canDismiss()) router.dismissAll();
  router.navigate(routes.home);
}
