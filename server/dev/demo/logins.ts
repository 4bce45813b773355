import { randomUUID } from "node:crypto";
import { INDUSTRY_DEMOS } from "./industries";
import { DEMO_PEOPLE } from "./people";

/** The last login has a fresh address each time, so it always signs in as a new user. */
export function listDemoLogins(): { label: string; email: string }[] {
  return [
    ...[...Object.values(DEMO_PEOPLE), ...Object.values(INDUSTRY_DEMOS)].map(
      ({ label, email }) => ({ label, email })
    ),
    { label: "New user", email: `new-${randomUUID().slice(0, 8)}@tradehall.test` }
  ];
}
