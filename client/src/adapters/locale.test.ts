import { localizationModule } from '../testing/nativeDeviceModules';

import { AppState } from 'react-native';

import { nativeLocale } from './locale';

const CALENDAR = { timeZone: 'America/Chicago', uses24hourClock: false, firstWeekday: 1 };

function enterForeground() {
  const [, emitChange] = jest.mocked(AppState.addEventListener).mock.lastCall!;
  emitChange('active');
}

beforeEach(() => {
  localizationModule.getLocales.mockReset().mockReturnValue([{ languageTag: 'es-US' }]);
  localizationModule.getCalendars.mockReturnValue([CALENDAR]);
  enterForeground();
});

it("converts the phone's settings, with Sunday as weekday 7", () => {
  expect(nativeLocale.getSettings()).toEqual({
    languageTags: ['es-US'],
    timezone: 'America/Chicago',
    uses24HourClock: false,
    firstWeekday: 7,
  });
});

it('makes one native call for repeated reads', () => {
  nativeLocale.getSettings();
  nativeLocale.getSettings();

  expect(localizationModule.getLocales).toHaveBeenCalledTimes(1);
});

it('returns a changed setting after the app enters the foreground', () => {
  nativeLocale.getSettings();
  localizationModule.getCalendars.mockReturnValue([{ ...CALENDAR, uses24hourClock: true }]);

  enterForeground();

  expect(nativeLocale.getSettings().uses24HourClock).toBe(true);
});
