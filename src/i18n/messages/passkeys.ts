import { defineMessages } from '../defineMessages';

export const passkeys = defineMessages({ en: {}, es: {} });
