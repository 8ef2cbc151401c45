/** Keeps the tests' ports apart from those of a running `npm run dev`. */
export const PORT_OFFSET = Number(process.env.DEV_PORT_OFFSET ?? 0) + 100;
export const API_URL = `http://127.0.0.1:${8000 + PORT_OFFSET}`;
export const PREVIEW_URL = `http://127.0.0.1:${5173 + PORT_OFFSET}`;
