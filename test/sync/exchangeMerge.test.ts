import * as fc from 'fast-check';
import { mergeRecord } from '../../src/features/sync/rules/mergeRecord';
import mergeCases from '../fixtures/mergeCases.json';

type Copy = Parameters<typeof mergeRecord>[0];

const FIELD_NAMES = ['name', 'phone', 'deletedAt'];
const PROPERTY_OPTIONS = { seed: 20270110, numRuns: 500 };

// A timestamp identifies one write, so it determines the value.
const copyArbitrary = fc
  .tuple(fc.integer({ min: 1, max: 2 }), fc.array(fc.nat(3), { minLength: 3, maxLength: 3 }))
  .map(([createdMs, delays]): Copy => {
    const copy = {
      fields: {} as Record<string, unknown>,
      updatedAt: { default: `${createdMs}` } as Record<string, string>,
    };
    FIELD_NAMES.forEach((field, index) => {
      const timestamp = `${createdMs + delays[index]!}`;
      copy.fields[field] = `${field} at ${timestamp}`;
      if (timestamp !== copy.updatedAt.default) copy.updatedAt[field] = timestamp;
    });
    return copy;
  });

test.each(mergeCases as unknown as { name: string; stored: Copy; incoming: Copy; expected: Copy }[])(
  '$name',
  ({ stored, incoming, expected }) => {
    expect(mergeRecord(stored, incoming)).toEqual(expected);
  },
);

test('merging is commutative', () => {
  fc.assert(
    fc.property(copyArbitrary, copyArbitrary, (first, second) => {
      expect(mergeRecord(first, second)).toEqual(mergeRecord(second, first));
    }),
    PROPERTY_OPTIONS,
  );
});

test('merging is associative', () => {
  fc.assert(
    fc.property(copyArbitrary, copyArbitrary, copyArbitrary, (first, second, third) => {
      expect(mergeRecord(mergeRecord(first, second), third)).toEqual(
        mergeRecord(first, mergeRecord(second, third)),
      );
    }),
    PROPERTY_OPTIONS,
  );
});

test('merging is idempotent', () => {
  fc.assert(
    fc.property(copyArbitrary, copyArbitrary, (first, second) => {
      const merged = mergeRecord(first, second);
      expect(mergeRecord(merged, second)).toBe(merged);
    }),
    PROPERTY_OPTIONS,
  );
});
