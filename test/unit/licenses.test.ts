import { dependencies } from '../../package.json';
import licenseData from '../../src/features/settings/licenses.generated.json';

test('npm run generate:licenses has listed every production dependency', () => {
  expect(licenseData.notices.map((notice) => notice.name)).toEqual(Object.keys(dependencies).sort());
});

test('license notices contain no URL', () => {
  expect(JSON.stringify(licenseData)).not.toMatch(/https?:/);
});

test('each declared license has exactly one text', () => {
  const declaredIds = new Set(licenseData.notices.flatMap((notice) => notice.licenseIds));
  expect(licenseData.licenses.map(({ id }) => id)).toEqual([...declaredIds].sort());
});
