import type { AppContext } from '../src/context.ts';
import { ApiError } from '../src/http/errors.ts';
import { listPetAccesses, type PetAccess } from '../src/modules/access/petAccess.ts';
import {
  createNotification,
  type NotificationEvent,
} from '../src/modules/notifications/createNotification.ts';

export const TEST_PUSH_EVENT_TYPES = [
  'export_ready',
  'contribution_rejected',
  'report_upheld',
  'seat_revoked',
] as const;

type TestPushEventType = (typeof TEST_PUSH_EVENT_TYPES)[number];

function createTestEvent(type: TestPushEventType, accesses: PetAccess[]): NotificationEvent {
  if (type === 'export_ready' || type === 'report_upheld') {
    return { type };
  }
  const pet = accesses.find(({ seat }) => seat !== null)?.pet;
  if (!pet) {
    throw new ApiError('not_found', `event ${type} needs an account that holds a seat`);
  }
  return type === 'seat_revoked'
    ? { type, petId: pet.id }
    : { type, petId: pet.id, actorId: pet.ownerId, note: 'A bit blurry. Do you have another?' };
}

/** Sends a notification through the real inbox and push jobs. No seat, report or export changes. */
export async function emitTestPushEvent(
  context: AppContext,
  userId: string,
  type: TestPushEventType,
): Promise<void> {
  const event = createTestEvent(type, await listPetAccesses(context, userId));
  await context.db.transaction((tx) => createNotification(tx, userId, event));
}
