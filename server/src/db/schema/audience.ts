import { pgEnum } from 'drizzle-orm/pg-core';

export const audienceEnum = pgEnum('audience', ['family', 'everyone']);

export type Audience = (typeof audienceEnum.enumValues)[number];
