import { AxiosError } from 'axios';

import { describeError } from './describeError';

function createResponseError(data: unknown) {
  return Object.assign(new AxiosError(), { response: { data } });
}

describe('describeError', () => {
  it('rounds retryAfterSeconds up to whole minutes', () => {
    const error = createResponseError({ code: 'rate_limited', details: { retryAfterSeconds: 1 } });

    expect(describeError(error)).toBe('Too many tries. Try again in 1 minute.');
  });

  it.each([
    ['an unknown error code', { code: 'future_code' }],
    ['a proxy’s error page', '<h1>Bad Gateway</h1>'],
  ])('returns the generic message for %s', (_description, data) => {
    expect(describeError(createResponseError(data))).toBe(
      'Something went wrong. Please try again.',
    );
  });
});
