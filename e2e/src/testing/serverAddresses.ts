// These ports differ from those of `npm run dev`.
export const API_PORT = 3100;
export const PREVIEW_PORT = 8182;

export const API_URL = `http://127.0.0.1:${API_PORT}`;
export const PREVIEW_URL = `http://localhost:${PREVIEW_PORT}`;
