import type {
  Navigation,
  NotificationKindTable
} from "../notifications/notificationKindDefinition";

const LEAVE_SUBJECT = {
  requiresMembership: true,
  openSubject: (navigation: Navigation, leaveId: string) =>
    navigation.navigate("LeaveDetail", { leaveId })
};
const SHIFT_SUBJECT = {
  requiresMembership: true,
  openSubject: (navigation: Navigation) => navigation.navigate("MyShifts")
};

export const HR_NOTIFICATIONS = {
  attendanceCorrected: {
    icon: "clock-edit-outline",
    tone: "amber",
    requiresMembership: true,
    openSubject: (navigation, recordId) => navigation.navigate("AttendanceRecord", { recordId })
  },
  leaveRequested: { ...LEAVE_SUBJECT, icon: "beach", tone: "amber" },
  leaveApproved: { ...LEAVE_SUBJECT, icon: "calendar-check-outline", tone: "green" },
  leaveRejected: { ...LEAVE_SUBJECT, icon: "calendar-remove-outline", tone: "red" },
  leaveCancelled: { ...LEAVE_SUBJECT, icon: "calendar-remove-outline", tone: "amber" },
  rotaPublished: { ...SHIFT_SUBJECT, icon: "calendar-week-outline", tone: "green" },
  rotaShiftChanged: { ...SHIFT_SUBJECT, icon: "calendar-clock-outline", tone: "amber" },
  payslipIssued: {
    icon: "file-account-outline",
    tone: "green",
    requiresMembership: true,
    openSubject: navigation => navigation.navigate("Payslips")
  }
} satisfies NotificationKindTable;
