import type { idCard as english } from '../en/idCard';

export const idCard: typeof english = {};
