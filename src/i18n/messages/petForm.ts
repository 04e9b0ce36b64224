import { defineMessages } from '../defineMessages';

export const petForm = defineMessages({ en: {}, es: {} });
