export function buildCallsDefaultHandlers() {
  return { "GET /calls/current": [] };
}
