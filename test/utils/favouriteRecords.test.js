import fc from 'fast-check';
import { indexRecords, mergeRecords } from '../../src/utils/favouriteRecords';

const buildRecord = overrides => ({ chargerId: 'a', isStarred: true, updatedAt: 1, ...overrides });

const mergeInOrder = records =>
  records.reduce((recordsById, record) => mergeRecords(recordsById, [record]), {});

test('merging converges in any order, with repeats and equal times', () => {
  const record = fc.record({
    chargerId: fc.constantFrom('a', 'b', 'c'),
    isStarred: fc.boolean(),
    alertPrice: fc.boolean(),
    updatedAt: fc.integer({ min: 1, max: 4 }),
  });
  const recordsInTwoOrders = fc
    .array(record)
    .chain(records =>
      fc.tuple(
        fc.constant(records),
        fc.shuffledSubarray([...records, ...records], { minLength: 2 * records.length }),
      ),
    );

  fc.assert(
    fc.property(recordsInTwoOrders, ([records, shuffledRecords]) => {
      expect(mergeInOrder(shuffledRecords)).toEqual(mergeInOrder(records));
    }),
    { seed: 20270105, numRuns: 500 },
  );
});

test('an older star does not resurrect an unstarred charger', () => {
  const tombstones = indexRecords([buildRecord({ isStarred: false, updatedAt: 2 })]);

  expect(mergeRecords(tombstones, [buildRecord()]).a.isStarred).toBe(false);
});

test('the order of fields does not make a record newer', () => {
  const recordsById = indexRecords([buildRecord()]);

  const merged = mergeRecords(recordsById, [{ updatedAt: 1, isStarred: true, chargerId: 'a' }]);

  expect(merged).toBe(recordsById);
});
