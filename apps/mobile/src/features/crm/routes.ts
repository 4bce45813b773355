import type { ManualActivityKind } from "@tradehall/shared";
import type { RouteTable } from "../../navigation/types";
import { FollowUpsScreen } from "./screens/FollowUpsScreen";
import { EditLeadScreen, NewLeadScreen } from "./screens/LeadFormScreens";
import { LeadScreen } from "./screens/LeadScreen";
import { LeadsScreen } from "./screens/LeadsScreen";
import { NewActivityScreen } from "./screens/NewActivityScreen";
import { QuoteLeadScreen } from "./screens/QuoteLeadScreen";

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

export const crmRoutes = {
  Leads: { path: "leads", component: LeadsScreen, access: "crm.manage" },
  NewLead: { path: "leads/new", component: NewLeadScreen, access: "crm.manage" },
  Lead: { path: "leads/:leadId", component: LeadScreen, access: "crm.manage" },
  EditLead: { path: "leads/:leadId/edit", component: EditLeadScreen, access: "crm.manage" },
  QuoteLead: { path: "leads/:leadId/quote", component: QuoteLeadScreen, access: "sales.manage" },
  NewContactActivity: {
    path: "contacts/:contactId/activities/new",
    component: NewActivityScreen,
    access: "crm.manage"
  },
  FollowUps: { path: "follow-ups", component: FollowUpsScreen, access: "crm.manage" }
} satisfies RouteTable;
