import { pressButtons } from "../../support/buttons";
import { liftLead } from "../../support/crm";
import { findText } from "../../support/device";

const inLeads = { login: "Owner", path: "/leads" };
const inCampaigns = { login: "Owner", path: "/campaigns" };

const openLead = (...names) => pressButtons(/Harbour Café.*Weekly bread order/, ...names);
const openDraft = (...names) => pressButtons(/^Cheese tasting/, ...names);

function scrollToText(text, prepare?) {
  return async page => {
    await prepare?.(page);
    await findText(page, text)
      .last()
      .evaluate(element => element.scrollIntoView({ block: "start" }));
  };
}

export const captures = [
  { name: "leads", route: "Leads", ...inLeads },
  { name: "leads-empty", route: "Leads", login: "Supplier", path: "/leads" },
  {
    name: "leads-drag",
    route: "Leads",
    ...inLeads,
    async prepare(page) {
      await liftLead(page, "Weekly bread order");
      await page.mouse.move(190, page.viewportSize().height - 70, { steps: 3 });
    }
  },
  {
    name: "leads-lost-reason",
    route: "Leads",
    ...inLeads,
    prepare: pressButtons("Move Weekly bread order", "Lost")
  },
  { name: "lead", route: "Lead", ...inLeads, prepare: openLead() },
  { name: "lead-new", route: "NewLead", login: "Owner", path: "/leads/new" },
  {
    name: "lead-edit",
    route: "EditLead",
    ...inLeads,
    prepare: openLead("Lead options", "Edit lead")
  },
  { name: "lead-quote", route: "QuoteLead", ...inLeads, prepare: openLead("Create quotation") },
  {
    name: "lead-follow-up",
    route: "NewContactActivity",
    ...inLeads,
    prepare: openLead("Plan follow-up")
  },
  {
    name: "lead-contact",
    route: "ContactDetail",
    ...inLeads,
    prepare: openLead(/Harbour Café\s*Contact$/)
  },
  {
    name: "lead-contact-timeline",
    route: "ContactDetail",
    ...inLeads,
    prepare: scrollToText("Timeline", openLead(/Harbour Café\s*Contact$/, "Show earlier"))
  },
  { name: "follow-ups", route: "FollowUps", login: "Owner", path: "/follow-ups" },
  {
    name: "pipeline-report",
    route: "Reports",
    login: "Owner",
    path: "/reports",
    prepare: scrollToText("Pipeline")
  },
  { name: "campaigns", route: "Campaigns", ...inCampaigns },
  { name: "campaign-new", route: "NewCampaign", login: "Owner", path: "/campaigns/new" },
  { name: "campaign-draft", route: "Campaign", ...inCampaigns, prepare: openDraft() },
  {
    name: "campaign-edit",
    route: "EditCampaign",
    ...inCampaigns,
    prepare: openDraft("Campaign options", "Edit campaign")
  },
  {
    name: "campaign-sent",
    route: "Campaign",
    ...inCampaigns,
    prepare: pressButtons(/^Gift hampers/)
  },
  {
    name: "campaign-message",
    route: "Conversation",
    login: "Job seeker",
    path: "/chats",
    prepare: pressButtons(/^Juniper Grocers/)
  },
  {
    name: "campaign-post",
    route: "Feed",
    login: "Job seeker",
    path: "/feed",
    prepare: scrollToText("Promoted")
  }
];
