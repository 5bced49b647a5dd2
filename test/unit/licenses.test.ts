import { dependencies } from '../../package.json';
import licenseNotices from '../../src/features/settings/licenses.generated.json';

test('npm run generate:licenses has listed every production dependency', () => {
  expect(licenseNotices.map((notice) => notice.name)).toEqual(Object.keys(dependencies).sort());
});

test('license notices contain no URL', () => {
  expect(JSON.stringify(licenseNotices)).not.toMatch(/https?:/);
});
