import * as fc from 'fast-check';
import { buildChartBuckets } from '../../src/features/transactions/rules/chartBuckets';
import { addDays } from '../../src/utils/japanTime';

test('at most 31 buckets cover each day of a range exactly once', () => {
  fc.assert(
    fc.property(fc.integer({ min: 1, max: 800 }), (dayCount) => {
      const range = { from: '2026-02-20', to: addDays('2026-02-20', dayCount - 1) };
      const dailyTotals = Array.from({ length: dayCount }, (_, index) => ({
        date: addDays(range.from, index),
        total: 1,
      }));

      const buckets = buildChartBuckets(range, dailyTotals);

      expect(buckets.length).toBeLessThanOrEqual(31);
      expect(buckets.at(-1)?.to).toBe(range.to);
      expect(buckets.reduce((total, bucket) => total + bucket.total, 0)).toBe(dayCount);
    }),
    { seed: 1, numRuns: 40 },
  );
});
