import { defineMessages } from '../defineMessages';

export const passkeys = defineMessages({
  en: {
    title: 'Passkeys',
    savedCount_zero: 'Sign in without a code',
    savedCount_one: '{{count}} saved',
    savedCount_other: '{{count}} saved',
    heading: 'Skip the email code',
    explanation:
      'A passkey signs you in with your face, fingerprint or screen lock. Those never leave your phone.',
    unsupported: 'This phone can’t use passkeys. You can always sign in with an email code.',
    saved: 'Your passkeys',
    defaultName: 'Passkey',
    addedOn: 'Added {{date}}',
    lastUsedOn: 'Last used {{date}}',
    neverUsed: 'Not used yet',
    add: 'Add a passkey',
    added: 'Passkey added',
    addFailed:
      'This phone couldn’t save a passkey. It may need a screen lock, or have one for Lapful already.',
    remove: {
      label: 'Remove {{name}}',
      title: 'Remove this passkey?',
      message:
        'It will stop working on all your devices. You can still sign in with an email code.',
      confirm: 'Remove',
    },
    or: 'or',
    signIn: 'Sign in with a passkey',
    signInCancelled: 'No passkey? Enter your email and we’ll send you a code.',
    signInFailed: 'This phone couldn’t use a passkey. Sign in with an email code instead.',
  },
  es: {
    title: 'Llaves de acceso',
    savedCount_zero: 'Entra sin código',
    savedCount_one: '{{count}} guardada',
    savedCount_other: '{{count}} guardadas',
    heading: 'Olvídate del código',
    explanation:
      'Con una llave de acceso entras con tu cara, tu huella o tu bloqueo de pantalla, que nunca salen de tu teléfono.',
    unsupported:
      'Este teléfono no admite llaves de acceso. Siempre puedes entrar con un código por correo.',
    saved: 'Tus llaves de acceso',
    defaultName: 'Llave de acceso',
    addedOn: 'Añadida el {{date}}',
    lastUsedOn: 'Último uso: {{date}}',
    neverUsed: 'Aún sin usar',
    add: 'Añadir una llave de acceso',
    added: 'Llave de acceso añadida',
    addFailed:
      'Este teléfono no ha podido guardar la llave. Puede que necesite un bloqueo de pantalla o que ya tenga una para Lapful.',
    remove: {
      label: 'Quitar {{name}}',
      title: '¿Quitar esta llave de acceso?',
      message:
        'Dejará de funcionar en todos tus dispositivos. Podrás seguir entrando con un código por correo.',
      confirm: 'Quitar',
    },
    or: 'o',
    signIn: 'Entrar con llave de acceso',
    signInCancelled: '¿No tienes llave de acceso? Escribe tu correo y te enviaremos un código.',
    signInFailed:
      'Este teléfono no ha podido usar la llave de acceso. Entra con un código por correo.',
  },
});
