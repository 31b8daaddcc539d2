import type { adminImports as english } from '../en/adminImports';

export const adminImports: typeof english = {};
