import type { NotificationKind } from "@tradehall/shared";
import type { RequestErrorCode } from "../../../services/api/requestError";
import auth from "./auth.json";
import business from "./business.json";
import common from "./common.json";
import feed from "./feed.json";
import imports from "./imports.json";
import inventory from "./inventory.json";
import media from "./media.json";
import pos from "./pos.json";
import products from "./products.json";
import profile from "./profile.json";
import contacts from "./contacts.json";
import notifications from "./notifications.json";
import scanner from "./scanner.json";
import settings from "./settings.json";
import team from "./team.json";
import accounts from "./accounts.json";
import documents from "./documents.json";
import expenses from "./expenses.json";
import purchases from "./purchases.json";
import reports from "./reports.json";
import sending from "./sending.json";
import workspace from "./workspace.json";
import social from "./social.json";
import chat from "./chat.json";
import calls from "./calls.json";
import hr from "./hr.json";
import payroll from "./payroll.json";
import discover from "./discover.json";
import jobs from "./jobs.json";
import crm from "./crm.json";
import marketplace from "./marketplace.json";
import orders from "./orders.json";
import campaigns from "./campaigns.json";
import projects from "./projects.json";
import agreements from "./agreements.json";
import forms from "./forms.json";
import website from "./website.json";
import calendar from "./calendar.json";
import integrations from "./integrations.json";
import sourcing from "./sourcing.json";
import openOrders from "./openOrders.json";
import billsOfMaterials from "./billsOfMaterials.json";
import bookings from "./bookings.json";
import attendanceRegisters from "./attendanceRegisters.json";
import progressBilling from "./progressBilling.json";
import deliveryRuns from "./deliveryRuns.json";

// Each feature translates its own error codes. A code without a translation does not compile.
const errors = {
  ...auth.errors,
  ...business.errors,
  ...common.errors,
  ...contacts.errors,
  ...accounts.errors,
  ...documents.errors,
  ...purchases.errors,
  ...imports.errors,
  ...inventory.errors,
  ...social.errors,
  ...chat.errors,
  ...calls.errors,
  ...hr.errors,
  ...jobs.errors,
  ...crm.errors,
  ...marketplace.errors,
  ...projects.errors,
  ...forms.errors,
  ...calendar.errors,
  ...integrations.errors,
  ...sourcing.errors,
  ...agreements.errors,
  ...openOrders.errors,
  ...billsOfMaterials.errors,
  ...bookings.errors,
  ...attendanceRegisters.errors,
  ...progressBilling.errors,
  ...deliveryRuns.errors,
  ...media.errors,
  ...pos.errors,
  ...products.errors
} satisfies Record<RequestErrorCode, string>;

const notificationKinds = {
  ...notifications.kinds,
  ...social.notificationKinds,
  ...chat.notificationKinds,
  ...calls.notificationKinds,
  ...hr.notificationKinds,
  ...jobs.notificationKinds,
  ...crm.notificationKinds,
  ...marketplace.notificationKinds,
  ...projects.notificationKinds,
  ...forms.notificationKinds,
  ...calendar.notificationKinds,
  ...sourcing.notificationKinds,
  ...agreements.notificationKinds,
  ...deliveryRuns.notificationKinds
} satisfies Record<NotificationKind, { text: string; label: string }>;

export const en = {
  deliveryRuns,
  progressBilling,
  attendanceRegisters,
  bookings,
  billsOfMaterials,
  openOrders,
  sourcing,
  integrations,
  calendar,
  website,
  forms,
  agreements,
  projects,
  campaigns,
  orders,
  marketplace,
  crm,
  jobs,
  discover,
  payroll,
  hr,
  calls,
  chat,
  social,
  auth,
  business,
  common,
  errors,
  feed,
  imports,
  inventory,
  media,
  pos,
  products,
  profile,
  contacts,
  notifications: { ...notifications, kinds: notificationKinds },
  scanner,
  settings,
  team,
  accounts,
  documents,
  expenses,
  purchases,
  reports,
  sending,
  workspace
};
