import { defineRoute } from '../../http/route.ts';
import { createListSchema, idParamsSchema } from '../../http/schemas.ts';
import { seatPreviewQuerySchema } from '../access/schemas.ts';
import { petInputSchema, petSchema, petUpdateSchema } from './schemas.ts';
import { createPet, deletePet, getPet, listPets, updatePet } from './service.ts';

export const petRoutes = [
  defineRoute({
    operationId: 'listPets',
    summary: 'List own, shared and demo pets',
    method: 'get',
    path: '/pets',
    status: 200,
    response: createListSchema(petSchema),
    handle: async ({ context, userId }) => ({ items: await listPets(context, userId) }),
  }),
  defineRoute({
    operationId: 'createPet',
    summary: 'Add a pet',
    method: 'post',
    path: '/pets',
    body: petInputSchema,
    status: 201,
    response: petSchema,
    handle: ({ context, userId, body }) => createPet(context, userId, body),
  }),
  defineRoute({
    operationId: 'getPet',
    summary: 'Get a pet with the caller’s role and capabilities',
    method: 'get',
    path: '/pets/:id',
    params: idParamsSchema,
    query: seatPreviewQuerySchema,
    status: 200,
    response: petSchema,
    handle: ({ context, userId, params, query }) =>
      getPet(context, userId, params.id, query.asSeatId),
  }),
  defineRoute({
    operationId: 'updatePet',
    summary: 'Change a pet’s profile or cover',
    method: 'patch',
    path: '/pets/:id',
    params: idParamsSchema,
    body: petUpdateSchema,
    status: 200,
    response: petSchema,
    handle: ({ context, userId, params, body }) => updatePet(context, userId, params.id, body),
  }),
  defineRoute({
    operationId: 'deletePet',
    summary: 'Delete a pet with its photos, galleries and seats',
    method: 'delete',
    path: '/pets/:id',
    params: idParamsSchema,
    allowsSuspended: true,
    status: 204,
    handle: ({ context, userId, params }) => deletePet(context, userId, params.id),
  }),
];
