import { getRemainingTime } from './remainingTime';

describe('getRemainingTime', () => {
  it.each([
    ['2026-05-02T11:59:00Z', 23, 'hour'],
    ['2026-05-01T13:00:00Z', 1, 'hour'],
    ['2026-05-01T12:59:30Z', 59, 'minute'],
    ['2026-05-01T12:00:10Z', 1, 'minute'],
  ])('counts from noon on 1 May to %s as %i %s', (expiresAt, count, unit) => {
    const nowMs = Date.parse('2026-05-01T12:00:00Z');

    expect(getRemainingTime(expiresAt, nowMs)).toEqual({ count, unit });
  });
});
