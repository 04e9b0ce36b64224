import { buildGridItems, getTileFrame, omitPartialMonth, type PhotoRow } from './gridLayout';
import { createTestPhoto } from '../../test/support/factories';

function createPhotos(...dates: string[]) {
  return dates.map((takenDate) => createTestPhoto({ takenDate }));
}

function createFeaturedRow(photoCount: number): PhotoRow {
  return {
    type: 'photos',
    key: 'row',
    isFeatured: true,
    photos: Array(photoCount).fill(createTestPhoto()),
  };
}

describe('buildGridItems', () => {
  it('starts a new row under each month header', () => {
    const items = buildGridItems(createPhotos('2026-12-08', '2026-12-01', '2026-11-30'));

    expect(items.map(({ key }) => key)).toEqual(['2026-12', '2026-12/0', '2026-11', '2026-11/0']);
  });
});

describe('getTileFrame', () => {
  it.each([1, 2, 3])('fills the width of a row of %i', (photoCount) => {
    const { left, width } = getTileFrame(createFeaturedRow(photoCount), photoCount - 1, 394);

    expect(left + width).toBe(394);
  });

  it('gives a month’s first photo two columns', () => {
    expect(getTileFrame(createFeaturedRow(3), 0, 394)).toEqual({
      left: 0,
      top: 0,
      width: 262,
      height: 262,
    });
  });
});

describe('omitPartialMonth', () => {
  it.each([
    ['2026-11', 1],
    ['2026-12', 2],
  ])('after a jump to %s keeps %i of December and November', (startMonth, expectedCount) => {
    expect(omitPartialMonth(createPhotos('2026-12-08', '2026-11-30'), startMonth)).toHaveLength(
      expectedCount,
    );
  });
});
