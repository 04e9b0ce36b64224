import { and, eq, inArray } from 'drizzle-orm';

import type { AppContext } from '../../context.ts';
import type { Transaction } from '../../db/database.ts';
import { lockPetOwners } from '../../db/locks.ts';
import { photos } from '../../db/schema/photos.ts';
import { reports, type ReportRow } from '../../db/schema/reports.ts';
import { seats } from '../../db/schema/seats.ts';
import { createNotFoundError } from '../../http/errors.ts';
import { unhiddenStatus } from '../access/reportAccess.ts';
import { createNotifications } from '../notifications/createNotification.ts';
import { deletePhotoRows } from '../photos/deletion.ts';

export interface ReportAnswer {
  status: 'upheld' | 'dismissed';
  answerNote?: string | null;
}

/** Of two moderators who answer at once, the second waits here and finds the report answered. */
async function lockOpenReports(tx: Transaction, { petId, photoId }: ReportRow): Promise<string[]> {
  if (petId !== null) {
    await lockPetOwners(tx, [petId]);
  }
  const openReports = await tx
    .select({ id: reports.id })
    .from(reports)
    .where(and(eq(reports.photoId, photoId), eq(reports.status, 'open')))
    .orderBy(reports.id)
    .for('update');
  return openReports.map(({ id }) => id);
}

async function restorePhoto(tx: Transaction, photoId: string): Promise<void> {
  const [photo] = await tx
    .update(photos)
    .set({ status: unhiddenStatus })
    .where(eq(photos.id, photoId))
    .returning();
  if (photo?.status !== 'pending') {
    return;
  }
  // Ending a seat deletes its pending contributions, but not those with status hidden.
  const activeSeatCount = await tx.$count(
    seats,
    and(
      eq(seats.petId, photo.petId),
      eq(seats.holderUserId, photo.uploaderId),
      eq(seats.status, 'active'),
    ),
  );
  if (activeSeatCount === 0) {
    await deletePhotoRows(tx, eq(photos.id, photoId));
  }
}

/** The notification refers to no pet or photo, so that it survives their deletion. */
async function notifyReporters(
  tx: Transaction,
  answeredReports: ReportRow[],
  status: ReportAnswer['status'],
): Promise<void> {
  const reporterIds = answeredReports
    .map(({ reporterId }) => reporterId)
    .filter((id) => id !== null);
  await createNotifications(
    tx,
    reporterIds.map((userId) => ({ userId, type: `report_${status}` })),
  );
}

/**
 * Upholding deletes the photo and answers every open report on it. Dismissing answers this report,
 * and restores the photo if no other is open.
 */
export function answerReport(
  { db, clock }: AppContext,
  moderatorId: string,
  reportId: string,
  { status, answerNote }: ReportAnswer,
): Promise<ReportAnswer['status'] | 'already_answered'> {
  return db.transaction(async (tx) => {
    const [report] = await tx.select().from(reports).where(eq(reports.id, reportId));
    if (!report) {
      throw createNotFoundError();
    }
    const openReportIds = await lockOpenReports(tx, report);
    if (!openReportIds.includes(report.id)) {
      return 'already_answered';
    }
    const answeredReports = await tx
      .update(reports)
      .set({ status, answerNote, moderatorId, answeredAt: clock.now() })
      .where(inArray(reports.id, status === 'upheld' ? openReportIds : [report.id]))
      .returning();
    if (status === 'upheld') {
      await deletePhotoRows(tx, eq(photos.id, report.photoId));
    } else if (openReportIds.length === 1) {
      await restorePhoto(tx, report.photoId);
    }
    await notifyReporters(tx, answeredReports, status);
    return status;
  });
}
