import { defineMessages } from '../defineMessages';

export const inbox = defineMessages({
  en: {
    today: 'Today',
    yesterday: 'Yesterday',
    unread: 'Unread',
    markAllRead: 'Mark all read',
    showOlder: 'Show older',
    note: '“{{note}}”',
    emptyTitle: 'All quiet for now',
    emptyMessage: 'New photos, answered invites and anything that needs you will show up here.',
    types: {
      photos_added_one: 'There’s a new photo of {{petName}}',
      photos_added_other: 'There are {{count, number}} new photos of {{petName}}',
      photos_added_named_one: '{{actorName}} added a photo of {{petName}}',
      photos_added_named_other: '{{actorName}} added {{count, number}} photos of {{petName}}',
      contribution_pending_one: '{{actorName}} sent a photo of {{petName}} for you to review',
      contribution_pending_other:
        '{{actorName}} sent {{count, number}} photos of {{petName}} for you to review',
      contribution_approved_one: 'Your photo is now in {{petName}}’s album',
      contribution_approved_other:
        '{{count, number}} of your photos are now in {{petName}}’s album',
      contribution_rejected_one: 'Your photo of {{petName}} wasn’t added this time',
      contribution_rejected_other:
        '{{count, number}} of your photos of {{petName}} weren’t added this time',
      caption_changed: '{{actorName}} changed the caption on their photo of {{petName}}',
      invite_accepted: '{{actorName}} accepted your invite to {{petName}}’s album',
      invite_declined: '{{actorName}} declined your invite to {{petName}}’s album',
      seat_revoked: 'Your seat on {{petName}}’s album has ended',
      photo_under_review: 'A photo in {{petName}}’s album was hidden for us to review',
      report_upheld: 'We removed the photo you reported. Thank you for telling us',
      report_dismissed: 'We looked at the photo you reported, and it doesn’t break our rules',
      export_ready: 'Your export is ready. You have 24 hours to download it',
    },
    turnOn: 'Turn on',
    permission: {
      undetermined: {
        title: 'Don’t miss a moment',
        message: 'Get a notification when there’s a new photo or something waiting for you.',
      },
      granted: { title: 'Notifications are on', message: 'Choose what you hear about below.' },
      denied: {
        title: 'Notifications are off',
        message: 'Allow them in your phone’s settings. Until then, your news waits in the Inbox.',
      },
    },
    kindsLabel: 'Tell me about',
    kinds: {
      newPhotos: { title: 'New photos', subtitle: 'In albums shared with you' },
      contributions: { title: 'Contributions', subtitle: 'Photos and captions for your pets' },
      reviewResults: { title: 'Photos you sent', subtitle: 'When the owner has decided' },
      seats: { title: 'Invites and seats', subtitle: 'Accepted, declined or ended' },
      reports: { title: 'Reports', subtitle: 'Answers and hidden photos' },
      exports: { title: 'Exports', subtitle: 'When yours is ready' },
    },
    settingsFootnote:
      'Everything still arrives in your Inbox. Photos and captions never appear on your lock screen.',
    androidChannel: 'Album activity',
  },
  es: {
    today: 'Hoy',
    yesterday: 'Ayer',
    unread: 'Sin leer',
    markAllRead: 'Marcar como leídos',
    showOlder: 'Ver anteriores',
    note: '«{{note}}»',
    emptyTitle: 'Todo tranquilo por ahora',
    emptyMessage:
      'Aquí verás las fotos nuevas, las respuestas a tus invitaciones y lo que tengas pendiente.',
    types: {
      photos_added_one: 'Hay una foto nueva de {{petName}}',
      photos_added_other: 'Hay {{count, number}} fotos nuevas de {{petName}}',
      photos_added_named_one: '{{actorName}} añadió una foto de {{petName}}',
      photos_added_named_other: '{{actorName}} añadió {{count, number}} fotos de {{petName}}',
      contribution_pending_one: '{{actorName}} envió una foto de {{petName}} para que la revises',
      contribution_pending_other:
        '{{actorName}} envió {{count, number}} fotos de {{petName}} para que las revises',
      contribution_approved_one: 'Tu foto ya está en el álbum de {{petName}}',
      contribution_approved_other:
        '{{count, number}} de tus fotos ya están en el álbum de {{petName}}',
      contribution_rejected_one: 'Esta vez no se añadió tu foto de {{petName}}',
      contribution_rejected_other:
        'Esta vez no se añadieron {{count, number}} de tus fotos de {{petName}}',
      caption_changed: '{{actorName}} cambió el pie de su foto de {{petName}}',
      invite_accepted: '{{actorName}} aceptó tu invitación al álbum de {{petName}}',
      invite_declined: '{{actorName}} rechazó tu invitación al álbum de {{petName}}',
      seat_revoked: 'Ya no tienes plaza en el álbum de {{petName}}',
      photo_under_review: 'Hemos ocultado una foto del álbum de {{petName}} para revisarla',
      report_upheld: 'Hemos eliminado la foto que denunciaste. Gracias por avisarnos',
      report_dismissed: 'Hemos revisado la foto que denunciaste y no incumple nuestras normas',
      export_ready: 'Tu exportación está lista. Tienes 24 horas para descargarla',
    },
    turnOn: 'Activar',
    permission: {
      undetermined: {
        title: 'No te pierdas nada',
        message: 'Recibe una notificación cuando haya una foto nueva o algo pendiente.',
      },
      granted: { title: 'Notificaciones activadas', message: 'Elige abajo qué quieres recibir.' },
      denied: {
        title: 'Notificaciones desactivadas',
        message:
          'Permítelas en los ajustes del teléfono. Mientras tanto, todo te espera en Avisos.',
      },
    },
    kindsLabel: 'Avisarme de',
    kinds: {
      newPhotos: { title: 'Fotos nuevas', subtitle: 'En álbumes compartidos contigo' },
      contributions: { title: 'Aportaciones', subtitle: 'Fotos y pies de foto de tus mascotas' },
      reviewResults: { title: 'Fotos que enviaste', subtitle: 'Cuando se aprueban o se rechazan' },
      seats: { title: 'Invitaciones y plazas', subtitle: 'Aceptadas, rechazadas o retiradas' },
      reports: { title: 'Denuncias', subtitle: 'Respuestas y fotos ocultas' },
      exports: { title: 'Exportaciones', subtitle: 'Cuando la tuya esté lista' },
    },
    settingsFootnote:
      'Todo sigue llegando a Avisos. Las fotos y los pies de foto nunca aparecen en la pantalla de bloqueo.',
    androidChannel: 'Actividad de los álbumes',
  },
});
