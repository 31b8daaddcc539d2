import { systemClock } from '@bellpack/domain/time/clock';
import { act, renderHook } from '@testing-library/react-native';
import type { ReactNode } from 'react';

import { useNow } from '../hooks/useNow';
import { createTestPhone } from '../testing/testPhone';
import { AdaptersProvider } from './AdaptersProvider';
import { ClockProvider } from './ClockProvider';

function renderNow(precision: 'second' | 'minute') {
  const adapters = { ...createTestPhone(), clock: systemClock };
  const renderedTimes: string[] = [];
  const TestProviders = ({ children }: { children: ReactNode }) => (
    <AdaptersProvider adapters={adapters}>
      <ClockProvider>{children}</ClockProvider>
    </AdaptersProvider>
  );
  renderHook(() => renderedTimes.push(useNow(precision).toISOString().slice(11, 19)), {
    wrapper: TestProviders,
  });
  return { appState: adapters.appState, renderedTimes };
}

function advanceSeconds(secondCount: number): void {
  for (let index = 0; index < secondCount; index += 1) act(() => jest.advanceTimersByTime(1000));
}

beforeEach(() => jest.useFakeTimers({ now: new Date('2027-01-12T15:00:57.400Z') }));
afterEach(() => jest.useRealTimers());

it('renders a subscriber of seconds once a second', () => {
  const { renderedTimes } = renderNow('second');

  advanceSeconds(2);

  expect(renderedTimes).toEqual(['15:00:57', '15:00:58', '15:00:59']);
});

it('renders a subscriber of minutes only when the minute changes', () => {
  const { renderedTimes } = renderNow('minute');

  advanceSeconds(30);

  expect(renderedTimes).toEqual(['15:00:00', '15:01:00']);
});

it('runs no timer in the background', () => {
  const { appState } = renderNow('second');

  appState.setStatus('background');
  advanceSeconds(1);

  expect(jest.getTimerCount()).toBe(0);
});

it('renders the current time at once on returning to the foreground', () => {
  const { appState, renderedTimes } = renderNow('second');
  appState.setStatus('background');
  advanceSeconds(120);

  act(() => appState.setStatus('active'));

  expect(renderedTimes).toEqual(['15:00:57', '15:02:57']);
});
