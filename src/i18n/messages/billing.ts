import { defineMessages } from '../defineMessages';

export const billing = defineMessages({
  en: {
    card: {
      title: { free: 'Free plan', member: 'Member plan' },
      usage: '{{used}} of {{limit}} used',
      usageLabel: 'Storage used',
      manage: 'Manage plan',
      overQuota:
        'You’re {{excess}} over your {{limit}}, so uploads are paused. Nothing has been deleted. Free up space or upgrade to add more.',
      readOnly: 'Some pets or seats are read-only',
    },
    readOnly: {
      own_plan:
        'This album doesn’t fit your free plan, so it’s read-only. Every photo is still here.',
      paused: 'Adding to this album is paused for now. You can still enjoy the photos.',
      suspended: 'This album is read-only while your account is suspended.',
    },
    keep: { title: 'Choose what to keep' },
  },
  es: {
    card: {
      title: { free: 'Plan Gratis', member: 'Plan Miembro' },
      usage: '{{used}} de {{limit}} en uso',
      usageLabel: 'Espacio en uso',
      manage: 'Gestionar plan',
      overQuota:
        'Superas tus {{limit}} en {{excess}}, así que las subidas están en pausa. No se ha borrado nada. Libera espacio o mejora tu plan para añadir más.',
      readOnly: 'Hay mascotas o plazas en solo lectura',
    },
    readOnly: {
      own_plan:
        'Este álbum no cabe en tu plan gratuito, así que es de solo lectura. Todas las fotos siguen aquí.',
      paused: 'Por ahora no se puede añadir nada a este álbum. Puedes seguir viendo las fotos.',
      suspended: 'Este álbum es de solo lectura mientras tu cuenta esté suspendida.',
    },
    keep: { title: 'Elige qué mantener' },
  },
});
