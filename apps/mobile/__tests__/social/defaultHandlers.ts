import { buildPage } from "../support/fixtures";

export function buildSocialDefaultHandlers() {
  return {
    "GET /feed": buildPage([]),
    "GET /stories": [],
    "GET /me/network": { connectionCount: 0, receivedCount: 0, followCount: 0 }
  };
}
