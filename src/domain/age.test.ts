import { getAge } from './age';

describe('getAge', () => {
  it.each([
    ['2024-01-09', { unit: 'day', count: 7 }],
    ['2024-03-14', { unit: 'week', count: 10 }],
    ['2025-01-01', { unit: 'month', count: 11 }],
    ['2025-01-02', { unit: 'year', count: 1, extraMonthCount: 0 }],
    ['2026-12-15', { unit: 'year', count: 2, extraMonthCount: 11 }],
  ])('gives the age on %s of a pet born on 2024-01-02', (date, expectedAge) => {
    expect(getAge('2024-01-02', date)).toEqual(expectedAge);
  });

  it('returns null for a date before the birthday', () => {
    expect(getAge('2024-01-02', '2024-01-01')).toBeNull();
  });
});
