// The routes that only the server's dev entry has.
import axios from "axios";

export const DEV_API_URL = "http://localhost:4000";

const POLL_INTERVAL_MS = 150;
const MAX_POLL_COUNT = 60;

export interface DemoLogin {
  label: string;
  email: string;
}

export interface Mail {
  to: string;
  subject: string;
  text: string;
}

export async function fetchDemoLogins(apiUrl: string): Promise<DemoLogin[]> {
  return (await axios.get<DemoLogin[]>(`${apiUrl}/dev/logins`)).data;
}

/** Returns the mail sent to `address`, or all mail, newest first. */
export async function fetchMail(apiUrl: string, address?: string): Promise<Mail[]> {
  return (await axios.get<Mail[]>(`${apiUrl}/dev/mail`, { params: { to: address } })).data;
}

/** Calls `requestCode`, and returns the code in the mail that it causes. */
export async function receiveSignInCode(
  apiUrl: string,
  address: string,
  requestCode: () => Promise<void>
): Promise<string> {
  const [previousMail] = await fetchMail(apiUrl, address);
  await requestCode();
  for (let pollCount = 0; pollCount < MAX_POLL_COUNT; pollCount++) {
    const [mail] = await fetchMail(apiUrl, address);
    const code = mail?.subject.match(/^\d+/)?.[0];
    if (code && mail?.subject !== previousMail?.subject) return code;
    await new Promise<void>(resolve => setTimeout(resolve, POLL_INTERVAL_MS));
  }
  throw new Error(`no sign-in code arrived for ${address}`);
}
