import { defineRoute } from '../../http/route.ts';
import { createListSchema, idParamsSchema } from '../../http/schemas.ts';
import { seatPreviewQuerySchema } from '../access/schemas.ts';
import { dismissMemory, findMemory } from './memories.ts';
import { listPhotos } from './paging.ts';
import {
  albumFilterSchema,
  albumMonthSchema,
  memoryQuerySchema,
  memoryResponseSchema,
  personSchema,
  photoPageQuerySchema,
  photoPageSchema,
  placementQuerySchema,
} from './schemas.ts';
import { listMonths, listUploaders, listViewers, recordVisit } from './service.ts';

export const albumRoutes = [
  defineRoute({
    operationId: 'listPhotos',
    summary: 'List a page of an album, newest first, with signed grid URLs',
    method: 'get',
    path: '/pets/:id/photos',
    params: idParamsSchema,
    query: photoPageQuerySchema,
    status: 200,
    response: photoPageSchema,
    handle: ({ context, userId, params, query }) => listPhotos(context, userId, params.id, query),
  }),
  defineRoute({
    operationId: 'listMonths',
    summary: 'List the months of an album with their photo counts',
    method: 'get',
    path: '/pets/:id/months',
    params: idParamsSchema,
    query: albumFilterSchema,
    status: 200,
    response: createListSchema(albumMonthSchema),
    handle: async ({ context, userId, params, query }) => ({
      items: await listMonths(context, userId, params.id, query),
    }),
  }),
  defineRoute({
    operationId: 'listUploaders',
    summary: 'List the people who added a visible photo',
    method: 'get',
    path: '/pets/:id/uploaders',
    params: idParamsSchema,
    query: seatPreviewQuerySchema,
    status: 200,
    response: createListSchema(personSchema),
    handle: async ({ context, userId, params, query }) => ({
      items: await listUploaders(context, userId, params.id, query.asSeatId),
    }),
  }),
  defineRoute({
    operationId: 'listViewers',
    summary: 'List the seats that see an approved photo with this gallery and audience',
    method: 'get',
    path: '/pets/:id/viewers',
    params: idParamsSchema,
    query: placementQuerySchema,
    status: 200,
    response: createListSchema(personSchema),
    handle: async ({ context, userId, params, query }) => ({
      items: await listViewers(context, userId, params.id, query),
    }),
  }),
  defineRoute({
    operationId: 'getMemory',
    summary: 'Get the memory card for a day',
    method: 'get',
    path: '/pets/:id/memory',
    params: idParamsSchema,
    query: memoryQuerySchema,
    status: 200,
    response: memoryResponseSchema,
    handle: async ({ context, userId, params, query }) => ({
      memory: await findMemory(context, userId, params.id, query.date),
    }),
  }),
  defineRoute({
    operationId: 'dismissMemory',
    summary: 'Dismiss the memory card for a day',
    method: 'delete',
    path: '/pets/:id/memory',
    params: idParamsSchema,
    query: memoryQuerySchema,
    allowsSuspended: true,
    status: 204,
    handle: ({ context, userId, params, query }) =>
      dismissMemory(context, userId, params.id, query.date),
  }),
  defineRoute({
    operationId: 'recordVisit',
    summary: 'Reset the holder’s count of new photos',
    method: 'post',
    path: '/pets/:id/visits',
    params: idParamsSchema,
    status: 204,
    handle: ({ context, userId, params }) => recordVisit(context, userId, params.id),
  }),
];
