import { type Href, router } from 'expo-router';

/** A screen opened by a deep link has no history entry to return to, so it opens My Pets. */
export function goBack(): void {
  if (router.canGoBack()) {
    router.back();
  } else {
    router.replace('/');
  }
}

/** Opens `href` directly above My Pets, so that Back skips the screens that are open now. */
export function openFromMyPets(href: Href): void {
  router.dismissTo('/');
  router.navigate(href);
}
