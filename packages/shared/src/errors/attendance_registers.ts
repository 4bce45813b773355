export const ATTENDANCE_REGISTERS_ERRORS = {} as const;
