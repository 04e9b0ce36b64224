import { and, asc, count, desc, eq, ne, sql, type SQL } from 'drizzle-orm';
import { alias } from 'drizzle-orm/pg-core';

import { getSingleRow, type Executor } from '../../db/database.ts';
import { photos, type PhotoRow } from '../../db/schema/photos.ts';
import { reports, type ReportRow } from '../../db/schema/reports.ts';
import { users, type UserRow } from '../../db/schema/users.ts';
import { createNotFoundError } from '../../http/errors.ts';
import { isPhotoUnderReview } from '../access/moderatorAccess.ts';
import { getDueSoonThreshold } from '../reports/deadlines.ts';

const PAGE_SIZE = 50;

const reporters = alias(users, 'reporters');
const uploaders = alias(users, 'uploaders');

/** A report with what it refers to. Each of those is null once it is deleted. */
interface ReportRecord {
  report: ReportRow;
  photo: PhotoRow | null;
  reporter: UserRow | null;
  uploader: UserRow | null;
  moderatorName: string | null;
}

interface ReportRecordPage {
  records: ReportRecord[];
  pageNumber: number;
  hasNextPage: boolean;
}

interface ReportReview extends ReportRecord {
  otherRecords: ReportRecord[];
  upheldRecords: ReportRecord[];
}

async function listRecords(
  db: Executor,
  condition: SQL | undefined,
  order: SQL,
  pageNumber = 1,
): Promise<ReportRecordPage> {
  const rows = await db
    .select({
      report: reports,
      photo: photos,
      reporter: reporters,
      uploader: uploaders,
      moderatorName: users.displayName,
    })
    .from(reports)
    .leftJoin(photos, isPhotoUnderReview)
    .leftJoin(reporters, eq(reporters.id, reports.reporterId))
    .leftJoin(uploaders, eq(uploaders.id, reports.uploaderId))
    .leftJoin(users, eq(users.id, reports.moderatorId))
    .where(condition)
    .orderBy(order, reports.id)
    .offset((pageNumber - 1) * PAGE_SIZE)
    .limit(PAGE_SIZE + 1);
  return { records: rows.slice(0, PAGE_SIZE), pageNumber, hasNextPage: rows.length > PAGE_SIZE };
}

export function listOpenReports(db: Executor, pageNumber: number): Promise<ReportRecordPage> {
  return listRecords(db, eq(reports.status, 'open'), asc(reports.deadlineAt), pageNumber);
}

export function listAnsweredReports(db: Executor, pageNumber: number): Promise<ReportRecordPage> {
  return listRecords(db, ne(reports.status, 'open'), desc(reports.answeredAt), pageNumber);
}

export async function listUpheldReports(db: Executor, uploaderId: string): Promise<ReportRecord[]> {
  const condition = and(eq(reports.uploaderId, uploaderId), eq(reports.status, 'upheld'));
  const { records } = await listRecords(db, condition, desc(reports.answeredAt));
  return records;
}

export async function getReportReview(db: Executor, reportId: string): Promise<ReportReview> {
  const order = desc(reports.createdAt);
  const [record] = (await listRecords(db, eq(reports.id, reportId), order)).records;
  if (!record) {
    throw createNotFoundError();
  }
  const { photoId, uploaderId } = record.report;
  const isOtherReport = and(eq(reports.photoId, photoId), ne(reports.id, reportId));
  const { records: otherRecords } = await listRecords(db, isOtherReport, order);
  const upheldRecords = uploaderId === null ? [] : await listUpheldReports(db, uploaderId);
  return {
    ...record,
    otherRecords,
    upheldRecords: upheldRecords.filter(({ report }) => report.photoId !== photoId),
  };
}

export function countOpenReports(
  db: Executor,
  now: Date,
): Promise<Record<'open' | 'dueSoon' | 'overdue', number>> {
  const { deadlineAt } = reports;
  const isDueSoon = sql`${deadlineAt} > ${now} and ${deadlineAt} <= ${getDueSoonThreshold(now)}`;
  return db
    .select({
      open: count(),
      dueSoon: sql`count(*) filter (where ${isDueSoon})`.mapWith(Number),
      overdue: sql`count(*) filter (where ${deadlineAt} <= ${now})`.mapWith(Number),
    })
    .from(reports)
    .where(eq(reports.status, 'open'))
    .then(getSingleRow);
}
