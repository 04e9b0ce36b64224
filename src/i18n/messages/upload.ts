import { defineMessages } from '../defineMessages';

export const upload = defineMessages({ en: {}, es: {} });
