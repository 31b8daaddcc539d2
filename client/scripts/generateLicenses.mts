// Writes the Licenses screen's list of the app's direct runtime dependencies, from the installed packages.
import { execFileSync } from 'node:child_process';
import { existsSync, mkdtempSync, readdirSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import path from 'node:path';

import { z } from 'zod';

const CLIENT_DIRECTORY = path.join(import.meta.dirname, '..');
const OUTPUT_PATH = path.join(CLIENT_DIRECTORY, 'src/screens/about/licenses.json');
const BUNDLED_WORKSPACES = ['client', 'domain'];

const require = createRequire(import.meta.url);

const reportRowSchema = z.object({
  name: z.string(),
  licenseType: z.string(),
  author: z.string(),
  repository: z.union([z.string(), z.object({ url: z.string() }).transform(({ url }) => url)]),
});
type ReportRow = z.infer<typeof reportRowSchema>;

function listDependencyNames(): string[] {
  const names = BUNDLED_WORKSPACES.flatMap((workspace) =>
    Object.keys(require(`../../${workspace}/package.json`).dependencies),
  );
  return [...new Set(names)].filter((name) => !name.startsWith('@bellpack/')).sort();
}

function runLicenseReport(names: string[]): ReportRow[] {
  // license-report looks for node_modules upward from the manifest, and queries no registry for a `file:` version.
  const temporaryDirectory = mkdtempSync(path.join(CLIENT_DIRECTORY, '.licenses-'));
  const manifestPath = path.join(temporaryDirectory, 'package.json');
  const dependencies = Object.fromEntries(names.map((name) => [name, `file:${name}`]));
  const fieldOptions = Object.keys(reportRowSchema.shape).map((field) => `--fields=${field}`);
  try {
    writeFileSync(manifestPath, JSON.stringify({ dependencies }));
    const output = execFileSync(process.execPath, [
      require.resolve('license-report'),
      `--package=${manifestPath}`,
      ...fieldOptions,
    ]);
    return z.array(reportRowSchema).parse(JSON.parse(output.toString()));
  } finally {
    rmSync(temporaryDirectory, { recursive: true });
  }
}

function findCopyrightNotice(packageName: string): string | undefined {
  const packageDirectory = require.resolve
    .paths(packageName)
    ?.map((directory) => path.join(directory, packageName))
    .find(existsSync);
  if (!packageDirectory) throw new Error(`Package "${packageName}" is not installed`);
  const fileName = readdirSync(packageDirectory).find((name) => /^licen[cs]e/i.test(name));
  if (!fileName) return undefined;
  return readFileSync(path.join(packageDirectory, fileName), 'utf8').match(/^ *Copyright .+/m)?.[0];
}

/** Removes the e-mail addresses and URLs from a copyright notice or an author. */
function removeAddresses(text: string): string {
  return text
    .replace(/<.*?>|\S*(\w@\w|https?:)\S*/g, '')
    .replace(/\s+/g, ' ')
    .trim();
}

/** Accepts a git URL or npm's `owner/name` shorthand for GitHub. */
function convertToWebUrl(repository: string): string {
  const repositoryPath = repository.match(
    /(?:^|github:|github\.com[/:])([\w.-]+\/[\w.-]+?)(?:\.git)?\/?$/,
  )?.[1];
  if (!repositoryPath || repository === 'n/a') throw new Error(`repository "${repository}" is not on GitHub`);
  return `https://github.com/${repositoryPath}`;
}

const libraries = runLicenseReport(listDependencyNames()).map(
  ({ name, licenseType, author, repository }) => ({
    name,
    license: licenseType,
    attribution: removeAddresses(findCopyrightNotice(name) ?? author.replace('n/a', '')),
    url: convertToWebUrl(repository),
  }),
);
writeFileSync(OUTPUT_PATH, `${JSON.stringify(libraries, null, 2)}\n`);
