import type { RouteTable } from "../../navigation/types";
import { EditSitePageScreen } from "./screens/EditSitePageScreen";
import { NewSitePageScreen } from "./screens/NewSitePageScreen";
import { SitePageScreen } from "./screens/SitePageScreen";
import { SiteSettingsScreen } from "./screens/SiteSettingsScreen";
import { WebsiteScreen } from "./screens/WebsiteScreen";

declare module "../../navigation/types" {
  interface RouteParams {
    Website: undefined;
    SiteSettings: undefined;
    NewSitePage: undefined;
    SitePage: { pageId: string };
    EditSitePage: { pageId: string };
  }
}

export const websiteRoutes = {
  Website: { path: "website", component: WebsiteScreen, access: "website.manage" },
  SiteSettings: {
    path: "website/settings",
    component: SiteSettingsScreen,
    access: "website.manage"
  },
  NewSitePage: {
    path: "website/pages/new",
    component: NewSitePageScreen,
    access: "website.manage"
  },
  SitePage: { path: "website/pages/:pageId", component: SitePageScreen, access: "website.manage" },
  EditSitePage: {
    path: "website/pages/:pageId/edit",
    component: EditSitePageScreen,
    access: "website.manage"
  }
} satisfies RouteTable;
