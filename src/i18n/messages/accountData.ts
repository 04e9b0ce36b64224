import { defineMessages } from '../defineMessages';

export const accountData = defineMessages({
  en: {
    export: {
      title: 'Export',
      states: {
        none: {
          title: 'Take it all with you',
          message: 'Get everything you’ve put into Lapful as one zip file, whenever you like.',
          summary: 'A copy of everything you’ve added',
          action: 'Start export',
        },
        queued: {
          title: 'Packing your photos',
          message: 'There’s no need to wait here. We’ll tell you as soon as your export is ready.',
          summary: 'Packing your photos',
        },
        ready: {
          title: 'Your export is ready',
          message: 'Download it, then choose where to keep it.',
          badge: 'Ready',
          action: 'Start a new export',
        },
        failed: {
          title: 'That export didn’t finish',
          message: 'Something went wrong on our side. Your photos are safe.',
          summary: 'The last one didn’t finish',
          action: 'Try again',
        },
        expired: {
          title: 'Your export has expired',
          message: 'We delete each export after 24 hours. You can make another at any time.',
          summary: 'The last link has expired',
          action: 'Start a new export',
        },
      },
      progress_zero: 'Waiting to start',
      progress_one: '{{count}}% packed',
      progress_other: '{{count}}% packed',
      size: 'Size',
      timeLeft: 'Time left',
      duration: {
        hour_one: '{{count}} hour',
        hour_other: '{{count}} hours',
        minute_one: '{{count}} minute',
        minute_other: '{{count}} minutes',
      },
      linkLasts: {
        hour_one: 'Link lasts {{count}} more hour',
        hour_other: 'Link lasts {{count}} more hours',
        minute_one: 'Link lasts {{count}} more minute',
        minute_other: 'Link lasts {{count}} more minutes',
      },
      contents: {
        title: 'What’s inside',
        originals: 'Your photos and videos',
        originalsDetail: 'The originals you added to any album',
        metadata: 'The story around them',
        metadataDetail: 'Pet profiles, galleries, captions and dates, plus your seats and reports',
        conversion:
          'HEIC, PNG and WebP photos became full-size JPEGs when you added them, so that’s how they come back.',
      },
      download: {
        start: 'Download',
        share: 'Save or share',
        progress: 'Downloading {{downloaded}} of {{total}}',
        failed: 'The download stopped. Check your connection and free space, then try again.',
      },
    },
    deletion: {
      title: 'Delete account',
      warning: 'Deleting your account takes effect at once, and nobody can undo it, not even us.',
      contents: {
        title: 'What will go',
        pets: 'Your pets and their albums',
        petsDetail: 'Every photo in them, whoever added it',
        contributions: 'Photos you added elsewhere',
        contributionsDetail: 'They leave other people’s albums too',
        seats: 'Every seat',
        seatsDetail: 'The ones you gave and the ones you hold',
        profile: 'Your profile',
        profileDetail: 'Name, email, passkeys and exports',
      },
      before: {
        title: 'Before you go',
        export: 'Export your photos first',
        exportDetail: 'Download the export before you delete',
        subscription: 'Cancel your subscription',
        subscriptionDetail:
          'If you pay for Lapful, the store keeps charging you until you cancel there',
      },
      action: 'Delete my account',
      dialog: {
        title: 'Delete your account?',
        message:
          'Your pets, photos, seats and exports go for good, so download your export first. If you have a subscription, cancel it in the store.',
        field: 'Type {{word}} to confirm',
        confirm: 'Delete for good',
      },
      done: 'Your account has been deleted',
    },
  },
  es: {
    export: {
      title: 'Exportar',
      states: {
        none: {
          title: 'Llévatelo todo',
          message: 'Recibe todo lo que has guardado en Lapful en un archivo zip, cuando quieras.',
          summary: 'Una copia de todo lo que has añadido',
          action: 'Empezar a exportar',
        },
        queued: {
          title: 'Preparando tus fotos',
          message:
            'No hace falta que esperes aquí. Te avisaremos cuando tu exportación esté lista.',
          summary: 'Preparando tus fotos',
        },
        ready: {
          title: 'Tu exportación está lista',
          message: 'Descárgala y elige dónde guardarla.',
          badge: 'Lista',
          action: 'Exportar de nuevo',
        },
        failed: {
          title: 'La exportación ha fallado',
          message: 'Algo ha fallado por nuestra parte. Tus fotos están a salvo.',
          summary: 'La última ha fallado',
          action: 'Reintentar',
        },
        expired: {
          title: 'Tu exportación ha caducado',
          message:
            'Eliminamos cada exportación pasadas 24 horas. Puedes crear otra cuando quieras.',
          summary: 'El último enlace ha caducado',
          action: 'Exportar de nuevo',
        },
      },
      progress_zero: 'A punto de empezar',
      progress_one: '{{count}} % preparado',
      progress_other: '{{count}} % preparado',
      size: 'Tamaño',
      timeLeft: 'Tiempo restante',
      duration: {
        hour_one: '{{count}} hora',
        hour_other: '{{count}} horas',
        minute_one: '{{count}} minuto',
        minute_other: '{{count}} minutos',
      },
      linkLasts: {
        hour_one: 'El enlace dura {{count}} hora más',
        hour_other: 'El enlace dura {{count}} horas más',
        minute_one: 'El enlace dura {{count}} minuto más',
        minute_other: 'El enlace dura {{count}} minutos más',
      },
      contents: {
        title: 'Qué incluye',
        originals: 'Tus fotos y vídeos',
        originalsDetail: 'Los originales que has añadido a cualquier álbum',
        metadata: 'Su historia',
        metadataDetail: 'Mascotas, galerías, pies de foto, fechas, plazas y denuncias',
        conversion:
          'Las fotos HEIC, PNG y WebP se convirtieron en JPEG a tamaño completo al añadirlas, y así es como las recibes.',
      },
      download: {
        start: 'Descargar',
        share: 'Guardar o compartir',
        progress: 'Descargando {{downloaded}} de {{total}}',
        failed:
          'La descarga se ha detenido. Revisa la conexión y el espacio libre, y vuelve a intentarlo.',
      },
    },
    deletion: {
      title: 'Eliminar cuenta',
      warning: 'La cuenta se elimina al instante y nadie puede recuperarla, ni siquiera nosotros.',
      contents: {
        title: 'Qué se elimina',
        pets: 'Tus mascotas y sus álbumes',
        petsDetail: 'Con todas sus fotos, sean de quien sean',
        contributions: 'Tus fotos en otros álbumes',
        contributionsDetail: 'También desaparecen de ahí',
        seats: 'Todas las plazas',
        seatsDetail: 'Las que has dado y las que tienes',
        profile: 'Tu perfil',
        profileDetail: 'Nombre, correo, llaves de acceso y exportaciones',
      },
      before: {
        title: 'Antes de irte',
        export: 'Exporta tus fotos primero',
        exportDetail: 'Descárgalas antes de eliminar la cuenta',
        subscription: 'Cancela tu suscripción',
        subscriptionDetail:
          'Si pagas por Lapful, la tienda seguirá cobrándote hasta que la canceles allí',
      },
      action: 'Eliminar mi cuenta',
      dialog: {
        title: '¿Eliminar tu cuenta?',
        message:
          'Tus mascotas, fotos, plazas y exportaciones se eliminan para siempre, así que descarga antes tu exportación. Si tienes una suscripción, cancélala en la tienda.',
        field: 'Escribe {{word}} para confirmar',
        confirm: 'Eliminar para siempre',
      },
      done: 'Tu cuenta se ha eliminado',
    },
  },
});
