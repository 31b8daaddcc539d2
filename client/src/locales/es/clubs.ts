import type { clubs as english } from '../en/clubs';

export const clubs: typeof english = {};
