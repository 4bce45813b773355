export const API_PORT = Number(process.env.E2E_PORT ?? 4100);
export const API_URL = `http://127.0.0.1:${API_PORT}`;
export const PREVIEW_URL = `http://127.0.0.1:${API_PORT + 1}`;

export const DEVICE_OPTIONS = {
  baseURL: PREVIEW_URL,
  viewport: { width: 390, height: 844 },
  locale: "en-GB",
  timezoneId: "Europe/London",
  storageState: {
    cookies: [],
    origins: [{ origin: PREVIEW_URL, localStorage: [{ name: "preview.apiUrl", value: API_URL }] }]
  }
};
