export function buildAttendanceRegistersDefaultHandlers() {
  return {};
}
