import { Router, type Request, type Response } from 'express';
import type { z } from 'zod';

import type { AppContext } from '../context.ts';
import { authenticateRequest, type Caller } from '../modules/auth/sessions.ts';
import { ApiError } from './errors.ts';

interface RouteDeclaration<Params = unknown, Query = unknown, Body = unknown, Result = unknown> {
  /** Names the function in the app's generated client. */
  operationId: string;
  summary: string;
  method: 'get' | 'post' | 'put' | 'patch' | 'delete';
  path: string;
  params?: z.ZodType<Params>;
  query?: z.ZodType<Query>;
  body?: z.ZodType<Body>;
  /** `headers` and `multipartBody` go into OpenAPI; the handler parses them with the upload. */
  headers?: z.ZodObject;
  multipartBody?: z.ZodObject;
  status: 200 | 201 | 204;
  response?: z.ZodType<Result>;
  /** Whether a suspended account can call the route. By default it can call only GET routes. */
  allowsSuspended?: boolean;
}

interface RouteInput<Params, Query, Body> {
  context: AppContext;
  params: Params;
  query: Query;
  body: Body;
  request: Request;
  response: Response;
}

export interface Route extends RouteDeclaration {
  isPublic: boolean;
  execute(context: AppContext, request: Request, response: Response): Promise<unknown>;
}

function parseRequest<Params, Query, Body>(
  declaration: RouteDeclaration<Params, Query, Body>,
  request: Request,
): { params: Params; query: Query; body: Body } {
  // The type parameter of an undeclared part is `undefined`, which is also its value.
  return {
    params: declaration.params?.parse(request.params) as Params,
    query: declaration.query?.parse(request.query) as Query,
    body: declaration.body?.parse(request.body ?? {}) as Body,
  };
}

/** Declares a route that needs no access token. */
export function definePublicRoute<
  Params = undefined,
  Query = undefined,
  Body = undefined,
  Result = void,
>(
  definition: RouteDeclaration<Params, Query, Body, Result> & {
    handle: (input: RouteInput<Params, Query, Body>) => Promise<NoInfer<Result>>;
  },
): Route {
  return {
    ...definition,
    isPublic: true,
    execute: (context, request, response) =>
      definition.handle({ context, request, response, ...parseRequest(definition, request) }),
  };
}

/** Declares an authenticated route. The declaration yields both validation and OpenAPI. */
export function defineRoute<Params = undefined, Query = undefined, Body = undefined, Result = void>(
  definition: RouteDeclaration<Params, Query, Body, Result> & {
    handle: (input: RouteInput<Params, Query, Body> & Caller) => Promise<NoInfer<Result>>;
  },
): Route {
  const { allowsSuspended = definition.method === 'get' } = definition;
  return {
    ...definition,
    allowsSuspended,
    isPublic: false,
    async execute(context, request, response) {
      const caller = await authenticateRequest(context, request.headers.authorization);
      if (caller.isSuspended && !allowsSuspended) {
        throw new ApiError(
          'account_suspended',
          `${definition.operationId} is not allowed for a suspended account`,
        );
      }
      const input = parseRequest(definition, request);
      return definition.handle({ context, request, response, ...caller, ...input });
    },
  };
}

export function createApiRouter(context: AppContext, routes: Route[]): Router {
  const router = Router();
  for (const route of routes) {
    router[route.method](route.path, async (request, response) => {
      const result = await route.execute(context, request, response);
      response.status(route.status).json(result);
    });
  }
  return router;
}
