/** Set by `npm run dev` and by the end-to-end tests, which start the server on a port of their choice. */
export const API_URL = import.meta.env.VITE_API_URL as string;
