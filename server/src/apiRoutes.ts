import type { Route } from './http/route.ts';
import { accountRoutes } from './modules/account/routes.ts';
import { albumRoutes } from './modules/album/routes.ts';
import { authRoutes } from './modules/auth/routes.ts';
import { billingRoutes } from './modules/billing/routes.ts';
import { blockRoutes } from './modules/blocks/routes.ts';
import { exportRoutes } from './modules/exports/routes.ts';
import { galleryRoutes } from './modules/galleries/routes.ts';
import { healthRoutes } from './modules/health/routes.ts';
import { inviteRoutes } from './modules/invites/routes.ts';
import { mediaRoutes } from './modules/media/routes.ts';
import { notificationRoutes } from './modules/notifications/routes.ts';
import { passkeyRoutes } from './modules/passkeys/routes.ts';
import { petRoutes } from './modules/pets/routes.ts';
import { photoRoutes } from './modules/photos/routes.ts';
import { planRoutes } from './modules/plans/routes.ts';
import { pushRoutes } from './modules/push/routes.ts';
import { reportRoutes } from './modules/reports/routes.ts';
import { reviewRoutes } from './modules/review/routes.ts';
import { seatRoutes } from './modules/seats/routes.ts';
import { uploadRoutes } from './modules/uploads/routes.ts';

export const apiRoutes: Route[] = [
  ...accountRoutes,
  ...albumRoutes,
  ...authRoutes,
  ...billingRoutes,
  ...blockRoutes,
  ...exportRoutes,
  ...galleryRoutes,
  ...healthRoutes,
  ...inviteRoutes,
  ...mediaRoutes,
  ...notificationRoutes,
  ...passkeyRoutes,
  ...petRoutes,
  ...photoRoutes,
  ...planRoutes,
  ...pushRoutes,
  ...reportRoutes,
  ...reviewRoutes,
  ...seatRoutes,
  ...uploadRoutes,
];
