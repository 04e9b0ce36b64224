export const API_PORT = Number(process.env.E2E_PORT ?? 4100);
export const PREVIEW_PORT = API_PORT + 1;
export const API_URL = `http://localhost:${API_PORT}`;
export const PREVIEW_URL = `http://localhost:${PREVIEW_PORT}`;
