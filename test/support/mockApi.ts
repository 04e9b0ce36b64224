import AxiosMockAdapter from 'axios-mock-adapter';

import { API_URL } from '@/config/apiUrl';
import type { ErrorBody, ErrorCode } from '@/network/generated';
import { client } from '@/network/generated/client.gen';

type Method = 'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE';
/** A method and a path, such as `GET /pets`. It matches with any query string. */
type RouteName = `${Method} /${string}`;

export const axiosMock = new AxiosMockAdapter(client.instance, { onNoMatch: 'throwException' });

function parseRoute(route: RouteName) {
  const [method, path] = route.split(' ') as [Method, string];
  return { method, urlPattern: new RegExp(`^${API_URL}${path}(\\?|$)`) };
}

/** Returns the route's handler, for `replyOnce`, `networkError` or a reply function. */
export function onRoute(route: RouteName) {
  const { method, urlPattern } = parseRoute(route);
  const handlerNames = {
    GET: 'onGet',
    POST: 'onPost',
    PUT: 'onPut',
    PATCH: 'onPatch',
    DELETE: 'onDelete',
  } as const;
  return axiosMock[handlerNames[method]](urlPattern);
}

export function mockResponse(route: RouteName, body?: unknown) {
  onRoute(route).reply(body === undefined ? 204 : 200, body);
}

export function mockError(
  route: RouteName,
  status: number,
  code: ErrorCode,
  details?: ErrorBody['details'],
) {
  onRoute(route).reply(status, { code, message: code, details });
}

export function getRequests(route: RouteName) {
  const { method, urlPattern } = parseRoute(route);
  return axiosMock.history
    .filter(
      (request) => request.method?.toUpperCase() === method && urlPattern.test(request.url ?? ''),
    )
    .map(({ url = '', data }) => ({
      query: Object.fromEntries(new URL(url).searchParams),
      body: data ? JSON.parse(data) : undefined,
    }));
}
