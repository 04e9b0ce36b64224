import { defineMessages } from '../defineMessages';

export const settings = defineMessages({
  en: {
    groups: { account: 'Account', data: 'Your data', preferences: 'Preferences', about: 'About' },
    name: {
      title: 'Change your name',
      message: 'People see it on your invites and on the photos you add.',
    },
    notifications: { title: 'Notifications', on: 'On', off: 'Off' },
    language: {
      title: 'Language',
      message: 'Lapful’s emails and notifications use it too.',
      options: { device: 'Same as this phone', en: 'English', es: 'Español' },
    },
    demos: { title: 'Demo albums', subtitle: 'Show them in My Pets' },
    reports: {
      openCount_zero: 'None open',
      openCount_one: '{{count}} open',
      openCount_other: '{{count}} open',
    },
    blocked: {
      count_zero: 'Nobody',
      count_one: '{{count}} person',
      count_other: '{{count}} people',
    },
    pages: { support: 'Help and support', terms: 'Terms of use', privacy: 'Privacy policy' },
    signOut: {
      title: 'Sign out',
      message:
        'Your albums stay safe in your account. Photos that are still uploading won’t be added.',
      here: 'Sign out on this phone',
      everywhere: 'Sign out everywhere',
    },
    tagline: 'No feed. No ads. Nothing public.',
  },
  es: {
    groups: {
      account: 'Cuenta',
      data: 'Tus datos',
      preferences: 'Preferencias',
      about: 'Información',
    },
    name: {
      title: 'Cambia tu nombre',
      message: 'Aparece en tus invitaciones y en las fotos que añades.',
    },
    notifications: { title: 'Notificaciones', on: 'Activadas', off: 'Desactivadas' },
    language: {
      title: 'Idioma',
      message: 'También se usa en los correos y las notificaciones de Lapful.',
      options: { device: 'El de este teléfono', en: 'English', es: 'Español' },
    },
    demos: { title: 'Álbumes de demostración', subtitle: 'Mostrarlos en Mascotas' },
    reports: {
      openCount_zero: 'Ninguna abierta',
      openCount_one: '{{count}} abierta',
      openCount_other: '{{count}} abiertas',
    },
    blocked: {
      count_zero: 'Nadie',
      count_one: '{{count}} persona',
      count_other: '{{count}} personas',
    },
    pages: {
      support: 'Ayuda y soporte',
      terms: 'Condiciones de uso',
      privacy: 'Política de privacidad',
    },
    signOut: {
      title: 'Cerrar sesión',
      message:
        'Tus álbumes siguen a salvo en tu cuenta. Las fotos que aún se estén subiendo no se añadirán.',
      here: 'Cerrar sesión en este teléfono',
      everywhere: 'Cerrar todas las sesiones',
    },
    tagline: 'Sin muro. Sin anuncios. Nada es público.',
  },
});
