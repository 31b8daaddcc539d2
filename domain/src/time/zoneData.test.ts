import fullZoneData from 'moment-timezone/data/packed/latest.json' with { type: 'json' };
import moment from 'moment-timezone/moment-timezone.js';
import { expect, it } from 'vitest';

import { getUtcOffsetMinutes, listCountryTimezones, listTimezones } from './timezone';
import zoneData from './zoneData.json' with { type: 'json' };

const fullZones = fullZoneData.zones.map((packedZone) => moment.tz.unpack(packedZone));

it('has the installed version; otherwise run `npm run generate-zone-data -w domain`', () => {
  expect(zoneData.version).toBe(fullZoneData.version);
});

it('has every timezone name of the full data', () => {
  const linkNames = fullZoneData.links.flatMap((link) => link.split('|'));

  expect(new Set(listTimezones())).toEqual(new Set([...fullZones.map(({ name }) => name), ...linkNames]));
});

it("has the full data's offset before every transition from 2000 to 2100", () => {
  const differingZones = fullZones.filter(({ name, untils, offsets }) =>
    untils.some((until, index) => {
      const isCovered = until > Date.UTC(2000, 0) && until < Date.UTC(2101, 0);
      return isCovered && getUtcOffsetMinutes(new Date(until - 1), name) !== -offsets[index]!;
    }),
  );

  expect(differingZones.map(({ name }) => name)).toEqual([]);
});

it("lists a country's timezones", () => {
  expect(listCountryTimezones('ES')).toEqual(['Africa/Ceuta', 'Atlantic/Canary', 'Europe/Madrid']);
});
