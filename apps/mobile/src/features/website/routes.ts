import type { RouteTable } from "../../navigation/types";

declare module "../../navigation/types" {
  interface RouteParams {
    Website: undefined;
    SiteSettings: undefined;
    NewSitePage: undefined;
    SitePage: { pageId: string };
    EditSitePage: { pageId: string };
  }
}

const loadScreens = (): typeof import("./screens") => require("./screens");

export const websiteRoutes = {
  Website: {
    path: "website",
    getComponent: () => loadScreens().WebsiteScreen,
    access: "website.manage"
  },
  SiteSettings: {
    path: "website/settings",
    getComponent: () => loadScreens().SiteSettingsScreen,
    access: "website.manage"
  },
  NewSitePage: {
    path: "website/pages/new",
    getComponent: () => loadScreens().NewSitePageScreen,
    access: "website.manage"
  },
  SitePage: {
    path: "website/pages/:pageId",
    getComponent: () => loadScreens().SitePageScreen,
    access: "website.manage"
  },
  EditSitePage: {
    path: "website/pages/:pageId/edit",
    getComponent: () => loadScreens().EditSitePageScreen,
    access: "website.manage"
  }
} satisfies RouteTable;
