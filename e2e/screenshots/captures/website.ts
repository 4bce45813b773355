import { pressButtons } from "../../support/buttons";

const inForms = { login: "Owner", path: "/forms" };
const inWebsite = { login: "Owner", path: "/website" };

export const captures = [
  { name: "form-list", route: "FormList", ...inForms },
  { name: "form-new", route: "NewForm", login: "Owner", path: "/forms/new" },
  {
    name: "form-detail",
    route: "FormDetail",
    ...inForms,
    prepare: pressButtons(/^Order a hamper/)
  },
  {
    name: "form-edit",
    route: "EditForm",
    ...inForms,
    prepare: pressButtons(/^Opening checks/, "Edit form")
  },
  {
    name: "form-preview",
    route: "EditForm",
    ...inForms,
    prepare: pressButtons(/^Order a hamper/, "Edit form", "Preview")
  },
  {
    name: "form-response",
    route: "FormResponse",
    ...inForms,
    prepare: pressButtons(/^Order a hamper/, /^Imogen/)
  },
  {
    name: "form-fill",
    route: "FillForm",
    login: "Cashier",
    path: "/forms",
    prepare: pressButtons(/^Opening checks/)
  },
  { name: "website", route: "Website", ...inWebsite },
  { name: "website-settings", route: "SiteSettings", login: "Owner", path: "/website/settings" },
  { name: "website-page-new", route: "NewSitePage", login: "Owner", path: "/website/pages/new" },
  { name: "website-page", route: "SitePage", ...inWebsite, prepare: pressButtons(/^Market stall/) },
  {
    name: "website-page-edit",
    route: "EditSitePage",
    ...inWebsite,
    prepare: pressButtons(/^Market stall/, /^Edit page/)
  }
];
