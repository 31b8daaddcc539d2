import type { bells as english } from '../en/bells';

export const bells: typeof english = {};
