import { readdir, readFile } from 'node:fs/promises';
import path from 'node:path';

import { SAMPLE_PASSWORD } from '@bellpack/dev/seed/sampleSchool';
import { SCHOOL_DEFINITIONS } from '@bellpack/dev/seed/seedSchool';

const TEST_LOGIN_TEXTS = [
  SAMPLE_PASSWORD,
  ...Object.values(SCHOOL_DEFINITIONS).map(({ emailDomain }) => emailDomain),
];
const NON_PRODUCTION_PATH_PATTERN = /(^|\/)(dev|e2e|benchmarks|testing)\/|\.test\.tsx?$/;

export async function readBundleFiles(directory: string, extension: string) {
  const fileNames = (await readdir(directory)).filter((fileName) => fileName.endsWith(extension));
  return Promise.all(fileNames.map((fileName) => readFile(path.join(directory, fileName))));
}

/** Returns the project's own source paths in the source maps of `directory`. */
export async function listBundledSources(directory: string): Promise<string[]> {
  const sourceMaps = await readBundleFiles(directory, '.map');
  return sourceMaps
    .flatMap((sourceMap) => JSON.parse(sourceMap.toString()).sources)
    .filter((sourcePath) => !/node_modules\/(?!@bellpack\/)/.test(sourcePath));
}

export function isNonProductionSource(sourcePath: string) {
  return NON_PRODUCTION_PATH_PATTERN.test(sourcePath);
}

/** Returns the sample password and e-mail domains that occur in a file of `directory`. */
export async function findTestLoginTexts(directory: string) {
  const files = await readBundleFiles(directory, '');
  return TEST_LOGIN_TEXTS.filter((text) => files.some((file) => file.includes(text)));
}
