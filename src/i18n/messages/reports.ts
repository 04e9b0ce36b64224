import { defineMessages } from '../defineMessages';

export const reports = defineMessages({
  en: {
    sheetTitle: 'Report this photo',
    reasonLabel: 'What’s wrong with it?',
    reasonRequired: 'Choose a reason.',
    reasons: {
      inappropriate: 'Inappropriate',
      harassment: 'Harassment',
      not_mine: 'Not mine',
      other: 'Other',
    },
    reasonHints: {
      inappropriate: 'Cruel, violent or explicit',
      harassment: 'Meant to hurt someone',
      not_mine: 'Wrong pet, or used without permission',
      other: 'Tell us more below',
    },
    noteLabel: 'Details (optional)',
    notePlaceholder: 'Anything that helps us decide',
    privacyHint: 'The photo is hidden for everyone at once. We never say who reported it.',
    submit: 'Send report',
    sentTitle: 'Thanks for telling us',
    sentMessage:
      'The photo is now hidden for everyone. Our answer will reach your Inbox within 24 hours.',
    deadline: 'We’ll answer by {{date}} at {{time}}.',
    overdue: 'Sorry, our answer was due {{date}} at {{time}}. The photo stays hidden meanwhile.',

    title: 'My reports',
    emptyTitle: 'No reports',
    emptyMessage: 'If a photo ever worries you, open it and tap Report. We answer within 24 hours.',
    contactSupport: 'Contact support',
    deletedAlbum: 'Deleted album',
    statuses: { open: 'Open', upheld: 'Upheld', dismissed: 'Dismissed' },
    ownNote: 'You wrote',
    answeredOn: 'Our answer · {{date}}',
    answers: {
      upheld: 'The photo broke our rules and has been removed for good.',
      dismissed: 'We looked carefully and found nothing that breaks our rules.',
    },

    block: {
      title: 'Block {{name}}?',
      message:
        'Your seats on each other’s albums end, photos awaiting approval are deleted, and invites between you stop working. We won’t tell them why.',
      confirm: 'Block',
      done: 'You blocked {{name}}',
    },
    unblock: {
      title: 'Unblock {{name}}?',
      message: 'You’ll be able to invite each other again. Earlier seats don’t come back.',
      confirm: 'Unblock',
      done: 'You unblocked {{name}}',
    },
    blocked: {
      title: 'Blocked people',
      hint: 'These people can’t join your albums, and you can’t join theirs.',
      since: 'Since {{date}}',
      emptyTitle: 'Nobody is blocked',
      emptyMessage: 'You can block someone from their seat, or from the menu of their album.',
    },
  },
  es: {
    sheetTitle: 'Denunciar esta foto',
    reasonLabel: '¿Cuál es el problema?',
    reasonRequired: 'Elige un motivo.',
    reasons: {
      inappropriate: 'Inapropiada',
      harassment: 'Acoso',
      not_mine: 'No es mía',
      other: 'Otro motivo',
    },
    reasonHints: {
      inappropriate: 'Cruel, violenta o explícita',
      harassment: 'Busca hacer daño a alguien',
      not_mine: 'Otra mascota, o usada sin permiso',
      other: 'Explícalo abajo',
    },
    noteLabel: 'Detalles (opcional)',
    notePlaceholder: 'Lo que nos ayude a decidir',
    privacyHint:
      'La foto se oculta al instante para todo el mundo. Nunca decimos quién la denunció.',
    submit: 'Enviar denuncia',
    sentTitle: 'Gracias por avisarnos',
    sentMessage:
      'La foto ya está oculta para todo el mundo. Tendrás nuestra respuesta en Avisos en menos de 24 horas.',
    deadline: 'Responderemos antes del {{date}} a las {{time}}.',
    overdue:
      'Lo sentimos, debíamos responder el {{date}} a las {{time}}. La foto sigue oculta mientras tanto.',

    title: 'Mis denuncias',
    emptyTitle: 'No hay denuncias',
    emptyMessage:
      'Si alguna foto te preocupa, ábrela y toca Denunciar. Respondemos en menos de 24 horas.',
    contactSupport: 'Contactar con soporte',
    deletedAlbum: 'Álbum eliminado',
    statuses: { open: 'Abierta', upheld: 'Aceptada', dismissed: 'Descartada' },
    ownNote: 'Tu nota',
    answeredOn: 'Nuestra respuesta · {{date}}',
    answers: {
      upheld: 'La foto incumplía nuestras normas y se ha eliminado para siempre.',
      dismissed:
        'La hemos revisado con atención y no hemos visto nada que incumpla nuestras normas.',
    },

    block: {
      title: '¿Bloquear a {{name}}?',
      message:
        'Se retiran tus plazas en sus álbumes y las suyas en los tuyos, y se eliminan las fotos pendientes de aprobación. Las invitaciones dejan de funcionar en ambos sentidos. No le diremos por qué.',
      confirm: 'Bloquear',
      done: 'Has bloqueado a {{name}}',
    },
    unblock: {
      title: '¿Desbloquear a {{name}}?',
      message:
        'Las invitaciones volverán a funcionar en ambos sentidos. Las plazas anteriores no se recuperan.',
      confirm: 'Desbloquear',
      done: 'Has desbloqueado a {{name}}',
    },
    blocked: {
      title: 'Personas bloqueadas',
      hint: 'Estas personas no pueden unirse a tus álbumes, ni tú a los suyos.',
      since: 'Desde el {{date}}',
      emptyTitle: 'No has bloqueado a nadie',
      emptyMessage: 'Puedes bloquear a alguien desde su plaza o desde el menú de su álbum.',
    },
  },
});
