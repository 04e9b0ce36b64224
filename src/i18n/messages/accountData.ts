import { defineMessages } from '../defineMessages';

export const accountData = defineMessages({ en: {}, es: {} });
