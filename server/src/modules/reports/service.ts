import { desc, eq, or } from 'drizzle-orm';

import type { AppContext } from '../../context.ts';
import { isInSmallSubquery } from '../../db/conditions.ts';
import type { Executor, Transaction } from '../../db/database.ts';
import { lockPetOwners } from '../../db/locks.ts';
import { pets } from '../../db/schema/pets.ts';
import { photos } from '../../db/schema/photos.ts';
import { reports, type ReportRow } from '../../db/schema/reports.ts';
import { ApiError, createNotFoundError } from '../../http/errors.ts';
import { consumeRateLimit, type RateLimit } from '../../http/rateLimit.ts';
import type { PetAccess } from '../access/petAccess.ts';
import { getReportablePhoto } from '../access/reportAccess.ts';
import { createNotifications } from '../notifications/createNotification.ts';
import { getAnswerDeadline } from './deadlines.ts';
import { enqueueModeratorMail } from './jobs.ts';
import type { Report, ReportInput } from './schemas.ts';

const REPORT_RATE_LIMIT: RateLimit = {
  name: 'reports_per_user',
  maxCount: 100,
  windowSeconds: 24 * 60 * 60,
};

function serializeReport(row: ReportRow, petName: string | null): Report {
  return {
    id: row.id,
    photoId: row.photoId,
    petName,
    reason: row.reason,
    note: row.note,
    status: row.status,
    createdAt: row.createdAt.toISOString(),
    deadlineAt: row.deadlineAt.toISOString(),
    answeredAt: row.answeredAt?.toISOString() ?? null,
    answerNote: row.answerNote,
  };
}

/** Hides the photo and notifies its owner and uploader, unless an earlier report already has. */
async function hidePhoto(tx: Transaction, access: PetAccess, photoId: string): Promise<void> {
  const { pet, userId: reporterId } = access;
  await lockPetOwners(tx, [pet.id]);
  const [photo] = await tx.select().from(photos).where(eq(photos.id, photoId));
  if (!photo) {
    throw createNotFoundError();
  }
  if (photo.status === 'hidden') {
    return;
  }
  await tx.update(photos).set({ status: 'hidden' }).where(eq(photos.id, photoId));
  const recipientIds = [...new Set([pet.ownerId, photo.uploaderId])].filter(
    (userId) => userId !== reporterId,
  );
  // Without an actorId, the notification cannot reveal the reporter.
  await createNotifications(
    tx,
    recipientIds.map((userId) => ({ userId, type: 'photo_under_review', petId: pet.id })),
  );
}

export async function createReport(
  context: AppContext,
  reporterId: string,
  photoId: string,
  input: ReportInput,
): Promise<Report> {
  const { photo, access } = await getReportablePhoto(context, reporterId, photoId);
  await consumeRateLimit(context, REPORT_RATE_LIMIT, reporterId);
  const createdAt = context.clock.now();
  return context.db.transaction(async (tx) => {
    await hidePhoto(tx, access, photoId);
    const [report] = await tx
      .insert(reports)
      .values({
        ...input,
        photoId,
        petId: photo.petId,
        uploaderId: photo.uploaderId,
        reporterId,
        createdAt,
        deadlineAt: getAnswerDeadline(createdAt),
      })
      .onConflictDoNothing()
      .returning();
    if (!report) {
      throw new ApiError('already_reported', `caller has already reported photo ${photoId}`);
    }
    await enqueueModeratorMail(tx, report.id, 'new_report');
    return serializeReport(report, access.pet.name);
  });
}

export async function listReports(db: Executor, reporterId: string): Promise<Report[]> {
  const rows = await db
    .select({ report: reports, petName: pets.name })
    .from(reports)
    .leftJoin(pets, eq(pets.id, reports.petId))
    .where(eq(reports.reporterId, reporterId))
    .orderBy(desc(reports.createdAt), desc(reports.id));
  return rows.map(({ report, petName }) => serializeReport(report, petName));
}

/** Erases the free text of every report that involves the user, because it can name them. */
export async function eraseReportNotes(tx: Transaction, userId: string): Promise<void> {
  const ownPetIds = tx.select({ id: pets.id }).from(pets).where(eq(pets.ownerId, userId));
  await tx
    .update(reports)
    .set({ note: null, answerNote: null })
    .where(
      or(
        eq(reports.reporterId, userId),
        eq(reports.uploaderId, userId),
        isInSmallSubquery(reports.petId, ownPetIds),
      ),
    );
  await tx.update(reports).set({ answerNote: null }).where(eq(reports.moderatorId, userId));
}
