/** Writes the data of the Licenses screen from the installed production dependencies: `npm run generate:licenses`. */
import { readdirSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';

const ROOT_DIRECTORY = path.resolve(__dirname, '..');
const OUTPUT_PATH = path.join(ROOT_DIRECTORY, 'src/features/settings/licenses.generated.json');
const LICENSE_FILE_PATTERN = /^licen[cs]e/i;
const COPYRIGHT_LINE_PATTERN = /^[# ]*(Copyright (?:\([cC]\)|©|\d{4}).*)$/m;
/** A URL or an email address, with its enclosing brackets. */
const ADDRESS_PATTERN = /\s*(?:<[^>]*>|\(https?:[^)]*\)|https?:\S+)/g;

interface PackageManifest {
  version: string;
  license?: string;
  author?: string | { name: string };
  dependencies?: Record<string, string>;
}

interface LicenseNotice {
  name: string;
  version: string;
  license: string;
  copyright: string;
}

function readManifest(directory: string): PackageManifest {
  return JSON.parse(readFileSync(path.join(directory, 'package.json'), 'utf8')) as PackageManifest;
}

/** Returns one line per license file. A font package has a second file for the font itself. */
function readCopyrightLines(directory: string): string[] {
  return readdirSync(directory, { withFileTypes: true })
    .filter((entry) => entry.isFile() && LICENSE_FILE_PATTERN.test(entry.name))
    .map((entry) => entry.name)
    .sort()
    .map((fileName) => readFileSync(path.join(directory, fileName), 'utf8'))
    .flatMap((licenseText) => COPYRIGHT_LINE_PATTERN.exec(licenseText)?.[1] ?? []);
}

function createNotice(name: string): LicenseNotice {
  const directory = path.join(ROOT_DIRECTORY, 'node_modules', name);
  const { version, license, author } = readManifest(directory);
  const authorName = typeof author === 'object' ? author.name : author;
  const copyright = readCopyrightLines(directory).join('\n') || (authorName && `Copyright ${authorName}`);
  if (!license || !copyright) throw new Error(`Package ${name} declares no license or no copyright holder`);
  return { name, version, license, copyright: copyright.replace(ADDRESS_PATTERN, '').trim() };
}

const packageNames = Object.keys(readManifest(ROOT_DIRECTORY).dependencies ?? {}).sort();
writeFileSync(OUTPUT_PATH, `${JSON.stringify(packageNames.map(createNotice), null, 2)}\n`);
