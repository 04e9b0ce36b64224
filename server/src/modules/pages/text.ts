import type { Locale } from '../../locale.ts';

const englishText = {
  navigation: { terms: 'Terms', privacy: 'Privacy', support: 'Support' },
  otherLanguage: { locale: 'es', name: 'Español' },
  formatOperator: (name: string) => `Lapful is run by ${name}`,
  documents: {
    terms: {
      title: 'Terms of use',
      summary: 'Your photos stay yours. Be kind to the people, and the animals, in them.',
    },
    privacy: {
      title: 'Privacy',
      summary: 'Nothing is public. There is no advertising. We don’t sell personal information.',
    },
    support: {
      title: 'Support',
      summary: 'Stuck, worried or just curious? Write to us.',
    },
  },
  invite: {
    title: 'You’re invited to a private album',
    message: 'Someone has saved you a seat on Lapful, the photo album for cats and dogs.',
    codeLabel: 'Your invite code',
    open: 'Open in Lapful',
    validity: 'An invite works once and lasts 7 days.',
    stepsTitle: 'New to Lapful?',
    steps: [
      'Install Lapful on your phone.',
      'Create a free account with your email.',
      'Tap Join, then enter the code.',
    ],
    incompleteTitle: 'This link is incomplete',
    incompleteMessage: 'An invite code has 8 characters. Ask the sender to share it again.',
  },
};

const spanishText: typeof englishText = {
  navigation: { terms: 'Condiciones', privacy: 'Privacidad', support: 'Soporte' },
  otherLanguage: { locale: 'en', name: 'English' },
  formatOperator: (name) => `Lapful es un servicio de ${name}`,
  documents: {
    terms: {
      title: 'Condiciones de uso',
      summary: 'Tus fotos siguen siendo tuyas. Trata bien a las personas y a los animales.',
    },
    privacy: {
      title: 'Privacidad',
      summary: 'Nada es público. No hay publicidad. No vendemos información personal.',
    },
    support: {
      title: 'Soporte',
      summary: '¿Tienes un problema o una duda? Escríbenos.',
    },
  },
  invite: {
    title: 'Te han invitado a un álbum privado',
    message: 'Alguien te ha guardado una plaza en Lapful, el álbum de fotos para gatos y perros.',
    codeLabel: 'Tu código de invitación',
    open: 'Abrir en Lapful',
    validity: 'Una invitación sirve una vez y dura 7 días.',
    stepsTitle: '¿Aún no tienes Lapful?',
    steps: [
      'Instala Lapful en tu teléfono.',
      'Crea una cuenta gratis con tu correo.',
      'Toca Unirme y escribe el código.',
    ],
    incompleteTitle: 'Este enlace está incompleto',
    incompleteMessage: 'Un código de invitación tiene 8 caracteres. Pide que te lo reenvíen.',
  },
};

export const PAGE_TEXT: Record<Locale, typeof englishText> = { en: englishText, es: spanishText };
