import { defineMessages } from '../defineMessages';

export const seats = defineMessages({ en: {}, es: {} });
