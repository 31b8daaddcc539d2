// Writes the years of moment-timezone's data that the app needs. The full data extends to 2499 and adds
// 0.6 MB to each phone bundle, and the library's reduced builds end within five years.
import 'moment-timezone/moment-timezone-utils.js';

import { writeFileSync } from 'node:fs';

import moment from 'moment-timezone';

const FIRST_YEAR = 2000;
const LAST_YEAR = 2100;
const OUTPUT_URL = new URL('../src/time/zoneData.json', import.meta.url);

const zones = moment.tz.names().flatMap((name) => moment.tz.zone(name) ?? []);
const zoneData = {
  ...moment.tz.filterLinkPack({ version: moment.tz.dataVersion, zones, links: [] }, FIRST_YEAR, LAST_YEAR),
  countries: moment.tz
    .countries()
    .map((name) => moment.tz.packCountry({ name, zones: moment.tz.zonesForCountry(name) })),
};
writeFileSync(OUTPUT_URL, `${JSON.stringify(zoneData, null, 2)}\n`);
