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
    keep: {
      title: 'Choose what to keep',
      heading: 'Nothing gets deleted',
      explanation:
        'Pick what stays active on the free plan. The rest is read-only: the photos stay, but nobody can add more. You can change this at any time.',
      upgradeTitle: 'Upgrade to keep it all active',
      upgradeSubtitle: 'Everything unlocks at once',
      groups: {
        pets: 'Your pets',
        familySeats: 'Family seats',
        friendsSeats: 'Friends seats',
        heldSeats: 'Albums you’ve joined',
      },
      complete: 'Keeping {{count}}',
      missing: 'Pick {{count}} more',
      excess: '{{count}} too many',
      incomplete: '{{group}}: pick exactly {{count}} to save.',
      album: '{{name}}’s album',
      readOnlyAlbum: '{{name}}’s album, which is read-only',
      sharedBy: 'Shared by {{name}}',
      saved: 'Your choice is saved',
      emptyTitle: 'Everything fits',
      emptyMessage: 'Your plan has room for all your pets and seats, so there’s nothing to choose.',
    },
    plans: { free: 'Free', member: 'Member' },
    features: {
      ownPets: 'Your pets',
      heldSeats: 'Albums you can join',
      familySeats: 'Family seats',
      friendsSeats: 'Friends seats',
      storage: 'Storage',
      video: 'Video and live photos',
      palettes: 'Gallery palettes',
    },
    paywall: {
      title: 'More room for {{name}}',
      titleWithoutPet: 'More room for your pets',
      subtitle: 'Still private. Still no ads.',
      memberTitle: 'You’re a Member',
      memberSubtitle: 'Thank you for keeping Lapful ad-free.',
      rowSummary: '{{label}}. Free: {{free}}. Member: {{member}}.',
      included: 'included',
      notIncluded: 'not included',
      purchase: 'Purchase',
      purchaseAt: 'Purchase · {{price}}',
      restore: 'Restore',
      renewalTerms: 'Renews automatically until cancelled.',
      storeUnavailable:
        'The store isn’t available right now. Check that you’re signed in to it and that purchases are allowed.',
      manage: 'Manage subscription',
      manageNote: 'Change or cancel it in the store.',
    },
    prices: {
      day_one: '{{price}} a day',
      day_other: '{{price}} every {{count}} days',
      week_one: '{{price}} a week',
      week_other: '{{price}} every {{count}} weeks',
      month_one: '{{price}} a month',
      month_other: '{{price}} every {{count}} months',
      year_one: '{{price}} a year',
      year_other: '{{price}} every {{count}} years',
    },
    outcomes: {
      purchased: 'Welcome! You’re a Member now.',
      restored: 'Your membership is back.',
      cancelled: 'Purchase cancelled. You haven’t been charged.',
      pending:
        'Your purchase is waiting for approval or payment. You’ll be a Member once it goes through.',
      unconfirmed:
        'Your purchase is safe, but we couldn’t confirm it yet. We’ll try again next time you open Lapful, or you can tap Restore.',
      nothingToRestore: 'Nothing to restore. This store account has no active Lapful subscription.',
    },
    storeFailures: {
      purchase: 'The purchase didn’t go through. Check your payment method and try again.',
      restore: 'We couldn’t reach the store to restore your purchase. Try again in a moment.',
    },
    statuses: {
      renewing: 'Your plan renews on {{date}}.',
      cancelled: 'Your plan ends on {{date}}. Nothing gets deleted when it does.',
      grace:
        'Your last payment failed. Update your payment method in the store by {{date}} to stay a Member.',
    },
  },
  es: {
    card: {
      title: { free: 'Plan gratuito', member: 'Plan Miembro' },
      usage: '{{used}} de {{limit}} en uso',
      usageLabel: 'Espacio en uso',
      manage: 'Gestionar plan',
      overQuota:
        'Superas tus {{limit}} en {{excess}}, así que las subidas están en pausa. No se ha eliminado nada. Libera espacio o mejora tu plan para añadir más.',
      readOnly: 'Hay mascotas o plazas de solo lectura',
    },
    readOnly: {
      own_plan:
        'Este álbum no cabe en tu plan gratuito, así que es de solo lectura. Todas las fotos siguen aquí.',
      paused: 'Por ahora no se puede añadir nada a este álbum. Puedes seguir viendo las fotos.',
      suspended: 'Este álbum es de solo lectura mientras tu cuenta esté suspendida.',
    },
    keep: {
      title: 'Elige qué mantener',
      heading: 'No se elimina nada',
      explanation:
        'Elige qué sigue activo en el plan gratuito. El resto pasa a ser de solo lectura: las fotos se conservan, pero nadie puede añadir más. Puedes cambiarlo cuando quieras.',
      upgradeTitle: 'Mejora tu plan y mantenlo todo',
      upgradeSubtitle: 'Todo se desbloquea al instante',
      groups: {
        pets: 'Tus mascotas',
        familySeats: 'Plazas de Familia',
        friendsSeats: 'Plazas de Amigos',
        heldSeats: 'Álbumes compartidos',
      },
      complete: 'Mantienes {{count}}',
      missing: 'Elige {{count}} más',
      excess: '{{count}} de más',
      incomplete: '{{group}}: elige exactamente {{count}} para guardar.',
      album: 'Álbum de {{name}}',
      readOnlyAlbum: 'Álbum de {{name}}, de solo lectura',
      sharedBy: 'Compartido por {{name}}',
      saved: 'Tu elección se ha guardado',
      emptyTitle: 'Cabe todo',
      emptyMessage: 'Tu plan admite todas tus mascotas y plazas, así que no hay nada que elegir.',
    },
    plans: { free: 'Gratis', member: 'Miembro' },
    features: {
      ownPets: 'Tus mascotas',
      heldSeats: 'Álbumes compartidos',
      familySeats: 'Plazas de Familia',
      friendsSeats: 'Plazas de Amigos',
      storage: 'Espacio',
      video: 'Vídeos y Live Photos',
      palettes: 'Paletas de galería',
    },
    paywall: {
      title: 'Más sitio para {{name}}',
      titleWithoutPet: 'Más sitio para tus mascotas',
      subtitle: 'Igual de privado. Y sin anuncios.',
      memberTitle: 'Ya eres Miembro',
      memberSubtitle: 'Gracias por mantener Lapful sin anuncios.',
      rowSummary: '{{label}}. Gratis: {{free}}. Miembro: {{member}}.',
      included: 'incluido',
      notIncluded: 'no incluido',
      purchase: 'Comprar',
      purchaseAt: 'Comprar · {{price}}',
      restore: 'Restaurar',
      renewalTerms: 'Renovación automática hasta que canceles.',
      storeUnavailable:
        'La tienda no está disponible ahora. Comprueba que has iniciado sesión en ella y que las compras están permitidas.',
      manage: 'Gestionar suscripción',
      manageNote: 'Cámbiala o cancélala en la tienda.',
    },
    prices: {
      day_one: '{{price}} al día',
      day_other: '{{price}} cada {{count}} días',
      week_one: '{{price}} a la semana',
      week_other: '{{price}} cada {{count}} semanas',
      month_one: '{{price}} al mes',
      month_other: '{{price}} cada {{count}} meses',
      year_one: '{{price}} al año',
      year_other: '{{price}} cada {{count}} años',
    },
    outcomes: {
      purchased: '¡Te damos la bienvenida! Ya eres Miembro.',
      restored: 'Tu suscripción se ha restaurado.',
      cancelled: 'Compra cancelada. No se te ha cobrado nada.',
      pending:
        'Tu compra está pendiente de aprobación o de pago. Serás Miembro cuando se complete.',
      unconfirmed:
        'Tu compra está a salvo, pero aún no hemos podido confirmarla. Lo intentaremos la próxima vez que abras Lapful, o puedes tocar Restaurar.',
      nothingToRestore:
        'No hay nada que restaurar. Esta cuenta de la tienda no tiene una suscripción activa a Lapful.',
    },
    storeFailures: {
      purchase: 'La compra no se ha completado. Revisa tu método de pago y vuelve a intentarlo.',
      restore:
        'No hemos podido conectar con la tienda para restaurar tu compra. Vuelve a intentarlo en un momento.',
    },
    statuses: {
      renewing: 'Tu plan se renueva el {{date}}.',
      cancelled: 'Tu plan termina el {{date}}. No se eliminará nada.',
      grace:
        'Tu último pago ha fallado. Actualiza tu método de pago en la tienda antes del {{date}} para seguir siendo Miembro.',
    },
  },
});
