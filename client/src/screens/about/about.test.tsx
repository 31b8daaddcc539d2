import { screen } from '@testing-library/react-native';

import domainManifest from '../../../../domain/package.json';
import clientManifest from '../../../package.json';
import { launchAppAs } from '../../testing/launchApp';
import { pressControl } from '../../testing/screenActions';
import { createSchool } from '../../testing/testServer';
import libraries from './licenses.json';

async function openMoreRow(rowName: string) {
  const phone = await launchAppAs((await createSchool()).student);
  await pressControl(/^More/);
  await pressControl(rowName);
  return phone;
}

describe('licenses.json, written by `npm run generate-licenses -w client`', () => {
  it("lists exactly the app's direct runtime dependencies", () => {
    const dependencyNames = Object.keys({ ...clientManifest.dependencies, ...domainManifest.dependencies });
    const expectedNames = dependencyNames.filter((name) => !name.startsWith('@bellpack/')).sort();

    expect(libraries.map(({ name }) => name)).toEqual(expectedNames);
  });

  it('has a license for each library', () => {
    expect(libraries.filter(({ license }) => license === 'n/a')).toEqual([]);
  });

  it('links only to source repositories', () => {
    expect(libraries.filter(({ url }) => !url.startsWith('https://github.com/'))).toEqual([]);
  });
});

it("opens the holiday data's license from the Licenses screen", async () => {
  const phone = await openMoreRow('Licenses');

  await pressControl(/^date-holidays, CC BY-SA 4.0/);

  expect(phone.externalLinks.openedUrls).toEqual([
    'https://github.com/commenthol/date-holidays/blob/master/LICENSE',
  ]);
});

it('says on the Privacy screen what a linked parent sees', async () => {
  await openMoreRow('Privacy');

  expect(await screen.findByText(/but not their ID card, personal entries or clubs/)).toBeOnTheScreen();
});
