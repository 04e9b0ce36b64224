import { defineMessages } from '../defineMessages';

export const invites = defineMessages({ en: {}, es: {} });
