import type { NotificationType } from '../../db/schema/notifications.ts';
import type { Locale } from '../../locale.ts';
import type { Notification } from '../notifications/schemas.ts';
import type { PushMessage } from './pushSender.ts';

const DEFAULT_TITLE = 'Lapful';

// A batch is pushed when its first photo arrives, so the text of a batched type has no count.
const PUSH_TEXT: Record<
  Locale,
  Record<NotificationType, (notification: Notification) => string>
> = {
  en: {
    photos_added: ({ actorName }) =>
      actorName
        ? `${actorName} added something new to the album.`
        : 'There’s something new in the album.',
    contribution_pending: ({ actorName }) => `${actorName} sent something for you to review.`,
    contribution_approved: () => 'What you sent is now in the album. Thank you!',
    contribution_rejected: () => 'What you sent wasn’t added to the album this time.',
    caption_changed: ({ actorName }) => `${actorName} changed the caption on their photo.`,
    invite_accepted: ({ actorName }) => `${actorName} accepted your invite.`,
    invite_declined: ({ actorName }) => `${actorName} declined your invite.`,
    seat_revoked: () => 'Your seat on this album has ended.',
    photo_under_review: () => 'A photo is hidden while we review it.',
    report_upheld: () => 'We reviewed your report and removed the photo.',
    report_dismissed: () => 'We reviewed your report. See our answer.',
    export_ready: () => 'Your export is ready. Download it within 24 hours.',
  },
  es: {
    photos_added: ({ actorName }) =>
      actorName ? `${actorName} añadió algo nuevo al álbum.` : 'Hay algo nuevo en el álbum.',
    contribution_pending: ({ actorName }) => `${actorName} te envió algo para revisar.`,
    contribution_approved: () => 'Lo que enviaste ya está en el álbum. ¡Gracias!',
    contribution_rejected: () => 'Esta vez, lo que enviaste no se añadió al álbum.',
    caption_changed: ({ actorName }) => `${actorName} cambió el pie de su foto.`,
    invite_accepted: ({ actorName }) => `${actorName} aceptó tu invitación.`,
    invite_declined: ({ actorName }) => `${actorName} rechazó tu invitación.`,
    seat_revoked: () => 'Ya no tienes plaza en este álbum.',
    photo_under_review: () => 'Hay una foto oculta mientras la revisamos.',
    report_upheld: () => 'Revisamos tu denuncia y eliminamos la foto.',
    report_dismissed: () => 'Revisamos tu denuncia. Mira nuestra respuesta.',
    export_ready: () => 'Tu exportación está lista. Tienes 24 horas para descargarla.',
  },
};

export function createPushMessage(
  notification: Notification,
  locale: Locale,
  badgeCount: number,
): PushMessage {
  const { id, type, petId, petName, photoId } = notification;
  return {
    title: petName ?? DEFAULT_TITLE,
    body: PUSH_TEXT[locale][type](notification),
    badgeCount,
    data: { notificationId: id, type, petId: petId ?? undefined, photoId: photoId ?? undefined },
  };
}
