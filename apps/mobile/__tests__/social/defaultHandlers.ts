export function buildSocialDefaultHandlers() {
  return {};
}
