import { router, type Href } from 'expo-router';

/** Opens `href` directly above My Pets, so that Back skips the invite's screens. */
export function openFromMyPets(href: Href): void {
  router.dismissTo('/');
  router.push(href);
}
