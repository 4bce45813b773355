import type { ManualActivityKind } from "@tradehall/shared";
import type { RouteTable } from "../../navigation/types";

declare module "../../navigation/types" {
  interface RouteParams {
    Leads: undefined;
    NewLead: { contactId?: string } | undefined;
    Lead: { leadId: string };
    EditLead: { leadId: string };
    QuoteLead: { leadId: string };
    NewContactActivity: { contactId: string; leadId?: string; kind?: ManualActivityKind };
    FollowUps: undefined;
  }
}

const loadScreens = (): typeof import("./screens") => require("./screens");

export const crmRoutes = {
  Leads: { path: "leads", getComponent: () => loadScreens().LeadsScreen, access: "crm.manage" },
  NewLead: {
    path: "leads/new",
    getComponent: () => loadScreens().NewLeadScreen,
    access: "crm.manage"
  },
  Lead: {
    path: "leads/:leadId",
    getComponent: () => loadScreens().LeadScreen,
    access: "crm.manage"
  },
  EditLead: {
    path: "leads/:leadId/edit",
    getComponent: () => loadScreens().EditLeadScreen,
    access: "crm.manage"
  },
  QuoteLead: {
    path: "leads/:leadId/quote",
    getComponent: () => loadScreens().QuoteLeadScreen,
    access: "sales.manage"
  },
  NewContactActivity: {
    path: "contacts/:contactId/activities/new",
    getComponent: () => loadScreens().NewActivityScreen,
    access: "crm.manage"
  },
  FollowUps: {
    path: "follow-ups",
    getComponent: () => loadScreens().FollowUpsScreen,
    access: "crm.manage"
  }
} satisfies RouteTable;
