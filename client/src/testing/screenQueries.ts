import { screen, waitFor } from '@testing-library/react-native';

export function findButton(name: string | RegExp) {
  return screen.findByRole('button', { name });
}

export function queryButton(name: string | RegExp) {
  return screen.queryByRole('button', { name });
}

/** The digits are hidden from screen readers, and so from the default queries. */
export function getCountdown() {
  return screen.getByTestId('countdown', { includeHiddenElements: true });
}

export async function waitUntilTextIsAbsent(text: string | RegExp): Promise<void> {
  await waitFor(() => expect(screen.queryAllByText(text).length).toBe(0));
}

/** Finds the message that an online-only action shows after a NetworkError. */
export function findConnectionError() {
  return screen.findByText(/^You need an internet connection/);
}

/** Finds the message of an ApiError with code `version_conflict`. */
export function findVersionConflictError() {
  return screen.findByText(/^Someone else changed this/);
}
