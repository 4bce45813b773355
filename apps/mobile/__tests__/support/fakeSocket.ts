/** A socket that never connects. */
export function openIdleSocket() {
  return { onopen: null, onmessage: null, onclose: null, send() {}, close() {} };
}
