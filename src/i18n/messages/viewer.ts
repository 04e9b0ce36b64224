import { defineMessages } from '../defineMessages';

export const viewer = defineMessages({ en: {}, es: {} });
