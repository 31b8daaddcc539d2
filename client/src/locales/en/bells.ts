export const bells = {};
