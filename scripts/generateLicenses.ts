/** Writes the data of the Licenses screen from the installed production dependencies: `npm run generate:licenses`. */
import { readdirSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';

const ROOT_DIRECTORY = path.resolve(__dirname, '..');
const OUTPUT_PATH = path.join(ROOT_DIRECTORY, 'src/features/settings/licenses.generated.json');
const LICENSE_FILE_PATTERN = /^licen[cs]e/i;
const COPYRIGHT_LINE_PATTERN = /^[# ]*(Copyright (?:\([cC]\)|©|\d{4}).*)$/gm;
/** A URL or an email address, with its enclosing brackets. */
const ADDRESS_PATTERN = /\s*(?:<[^>]*>|\(https?:[^)]*\)|https?:\S+)/g;

/** Matches the terms of each license within a package's license file. */
const LICENSE_TEXT_PATTERNS: Record<string, RegExp> = {
  'Apache-2.0': /Apache License\s+Version 2\.0[^]+additional liability\./,
  ISC: /Permission to use, copy, modify[^]+THIS SOFTWARE\./,
  MIT: /Permission is hereby granted, free of charge, to any person obtaining\s+a\s+copy\s+of this software[^]+?IN\s+THE\s+SOFTWARE\./,
  'OFL-1.1': /SIL OPEN FONT LICENSE Version 1\.1[^]+IN THE FONT SOFTWARE\./,
};

interface PackageManifest {
  version: string;
  license?: string;
  author?: string | { name: string };
  dependencies?: Record<string, string>;
}

interface LicenseNotice {
  name: string;
  version: string;
  licenseIds: string[];
  copyright: string;
}

function getPackageDirectory(name: string): string {
  return path.join(ROOT_DIRECTORY, 'node_modules', name);
}

function readManifest(directory: string): PackageManifest {
  return JSON.parse(readFileSync(path.join(directory, 'package.json'), 'utf8')) as PackageManifest;
}

/** A font package has a second file for the font itself. */
function readLicenseFiles(name: string): string[] {
  const directory = getPackageDirectory(name);
  return readdirSync(directory, { withFileTypes: true })
    .filter((entry) => entry.isFile() && LICENSE_FILE_PATTERN.test(entry.name))
    .map((entry) => entry.name)
    .sort()
    .map((fileName) => readFileSync(path.join(directory, fileName), 'utf8'));
}

function readCopyrightLines(name: string): string[] {
  return readLicenseFiles(name).flatMap((content) =>
    [...content.matchAll(COPYRIGHT_LINE_PATTERN)].flatMap((match) => match[1] ?? []),
  );
}

/** Returns the first matching text in `licenseFiles`, with each paragraph on one line. */
function extractLicenseText(licenseId: string, licenseFiles: string[]): string {
  const pattern = LICENSE_TEXT_PATTERNS[licenseId];
  const [text] = licenseFiles.flatMap((content) => pattern?.exec(content)?.[0] ?? []);
  if (!text) throw new Error(`No license file matches LICENSE_TEXT_PATTERNS['${licenseId}']`);
  return text
    .replace(ADDRESS_PATTERN, '')
    .replace(/^-+\r?$/gm, '')
    .split(/\n\s*\n/)
    .map((paragraph) => paragraph.replace(/\s+/g, ' ').trim())
    .join('\n\n');
}

function createNotice(name: string): LicenseNotice {
  const { version, license, author } = readManifest(getPackageDirectory(name));
  const authorName = typeof author === 'object' ? author.name : author;
  const copyright = readCopyrightLines(name).join('\n') || (authorName && `Copyright ${authorName}`);
  if (!license || !copyright) throw new Error(`Package ${name} declares no license or no copyright holder`);
  const licenseIds = license.split(' AND ');
  return { name, version, licenseIds, copyright: copyright.replace(ADDRESS_PATTERN, '').trim() };
}

const packageNames = Object.keys(readManifest(ROOT_DIRECTORY).dependencies ?? {}).sort();
const notices = packageNames.map(createNotice);
const licenseFiles = packageNames.flatMap(readLicenseFiles);
const licenses = [...new Set(notices.flatMap((notice) => notice.licenseIds))]
  .sort()
  .map((id) => ({ id, text: extractLicenseText(id, licenseFiles) }));
writeFileSync(OUTPUT_PATH, `${JSON.stringify({ notices, licenses }, null, 2)}\n`);
