// `npm run test:e2e` sets these variables. The defaults are the addresses of `npm run dev`.
export const API_URL = process.env.E2E_API_URL ?? 'http://127.0.0.1:8000';
export const PREVIEW_URL = process.env.E2E_PREVIEW_URL ?? 'http://127.0.0.1:8081';
export const SIMULATOR_URL = process.env.E2E_SIMULATOR_URL ?? 'http://127.0.0.1:8100';
export const MAIL_DIRECTORY = process.env.E2E_MAIL_DIRECTORY ?? '.local/luxward/mail';
