import { defineMessages } from '../defineMessages';

export const billing = defineMessages({ en: {}, es: {} });
