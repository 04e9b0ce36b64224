import { z } from 'zod';

import { notificationTypeEnum } from '../../db/schema/notifications.ts';
import { createCursorSchema, cursorTimestampSchema } from '../../http/cursor.ts';
import { photoImageSchema } from '../media/schemas.ts';

const notificationSchema = z
  .object({
    id: z.uuid(),
    type: z.enum(notificationTypeEnum.enumValues).meta({ id: 'NotificationType' }),
    createdAt: z.iso.datetime(),
    isRead: z.boolean(),
    actorName: z.string().nullable(),
    petId: z.uuid().nullable(),
    petName: z.string().nullable(),
    photoId: z
      .uuid()
      .nullable()
      .meta({ description: 'Set if it is about one photo, which the caller can see now' }),
    photoCount: z.int(),
    photos: z
      .array(photoImageSchema)
      .meta({ description: 'The first few of its photos that the caller can see now' }),
    note: z.string().nullable(),
  })
  .meta({ id: 'Notification' });

export const notificationPageQuerySchema = z.object({
  cursor: createCursorSchema(z.tuple([cursorTimestampSchema, z.uuid()])).optional(),
  limit: z.coerce.number().int().min(1).max(100).default(30),
});

export const notificationPageSchema = z
  .object({ items: z.array(notificationSchema), nextCursor: z.string().nullable() })
  .meta({ id: 'NotificationPage' });

export const unreadCountSchema = z.object({ unreadCount: z.int() });

export type Notification = z.infer<typeof notificationSchema>;
export type NotificationPageQuery = z.infer<typeof notificationPageQuerySchema>;
export type NotificationPage = z.infer<typeof notificationPageSchema>;
