import { queryClient } from '@/query/queryClient';
import { setTokens, useSessionStore } from '@/stores/sessionStore';

import { configureApiClient } from './apiClient';
import { deleteAccount, getAccount, updateAccount } from './generated';
import { getRequests, mockError, mockResponse, onRoute } from '../../test/support/mockApi';

const expiredTokens = { accessToken: 'expired', refreshToken: 'refresh-1' };

configureApiClient();

beforeEach(() => {
  setTokens(expiredTokens);
  mockResponse('POST /auth/refresh', { accessToken: 'valid', refreshToken: 'refresh-2' });
  onRoute('GET /me').reply(({ headers }) =>
    headers?.Authorization === 'Bearer valid'
      ? [200, { id: 'maya' }]
      : [401, { code: 'unauthenticated' }],
  );
});

describe('a request with an expired access token', () => {
  it('is retried with a new token', async () => {
    const { data } = await getAccount();

    expect(data.id).toBe('maya');
  });

  it('shares one refresh with concurrent requests', async () => {
    await Promise.all([getAccount(), getAccount(), getAccount()]);

    expect(getRequests('POST /auth/refresh')).toHaveLength(1);
  });

  it('keeps the session when the refresh has no network', async () => {
    onRoute('POST /auth/refresh').networkError();

    await expect(getAccount()).rejects.toThrow('Network Error');

    expect(useSessionStore.getState().tokens).toEqual(expiredTokens);
  });

  it('ends the session when the server rejects the refresh token', async () => {
    mockError('POST /auth/refresh', 401, 'unauthenticated');

    await expect(getAccount()).rejects.toThrow('401');

    expect(useSessionStore.getState().tokens).toBeNull();
  });
});

describe('the end of a session', () => {
  it('discards a response that arrives afterwards', async () => {
    onRoute('PATCH /me').reply(() => {
      setTokens(null);
      return [200, { id: 'maya' }];
    });

    await expect(updateAccount({ body: { displayName: 'Maya' } })).rejects.toThrow('canceled');
  });

  it('does not retry a request with the next account’s token', async () => {
    onRoute('DELETE /me').reply(() => {
      setTokens(null);
      setTokens({ accessToken: 'other-account', refreshToken: 'refresh-3' });
      return [401, { code: 'unauthenticated' }];
    });

    await expect(deleteAccount()).rejects.toThrow('canceled');

    expect(getRequests('DELETE /me')).toHaveLength(1);
  });

  it('clears the query cache', () => {
    queryClient.setQueryData(['pets'], []);

    setTokens(null);

    expect(queryClient.getQueryData(['pets'])).toBeUndefined();
  });
});
