export const HR_NOTIFICATION_KINDS = [
  "attendanceCorrected",
  "leaveRequested",
  "leaveApproved",
  "leaveRejected",
  "leaveCancelled",
  "rotaPublished",
  "rotaShiftChanged",
  "payslipIssued"
] as const;
