import { defineMessages } from '../defineMessages';

export const inbox = defineMessages({ en: {}, es: {} });
