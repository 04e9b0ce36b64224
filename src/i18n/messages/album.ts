import { defineMessages } from '../defineMessages';

export const album = defineMessages({ en: {}, es: {} });
