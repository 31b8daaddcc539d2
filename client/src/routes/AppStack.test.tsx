import { readdirSync } from 'node:fs';
import { join } from 'node:path';

import { screen } from '@testing-library/react-native';

import { openScreen } from '../testing/navigationActions';
import { createSchool } from '../testing/testServer';

const SCREENS_DIRECTORY = join(__dirname, '../screens');

const adminModulePaths = readdirSync(SCREENS_DIRECTORY, { recursive: true, encoding: 'utf8' }).filter(
  (path) => /^admin.*\.tsx?$/.test(path),
);
const evaluatedPaths: string[] = [];

for (const path of adminModulePaths) {
  jest.doMock(join(SCREENS_DIRECTORY, path), () => {
    evaluatedPaths.push(path);
    return jest.requireActual(join(SCREENS_DIRECTORY, path));
  });
}

// An import statement would load the app before the mocks are registered.
const { launchAppAs } = jest.requireActual<typeof import('../testing/launchApp')>('../testing/launchApp');

it('evaluates no admin module until the admin console opens', async () => {
  await launchAppAs((await createSchool()).admin);
  await screen.findByTestId('tab-today');
  const pathsAtStartup = [...evaluatedPaths];

  await openScreen('Admin');

  expect(pathsAtStartup).toEqual([]);
  expect(evaluatedPaths).toContain(join('admin', 'AdminConsoleScreen.tsx'));
});
