export { EditSitePageScreen } from "./EditSitePageScreen";
export { NewSitePageScreen } from "./NewSitePageScreen";
export { SitePageScreen } from "./SitePageScreen";
export { SiteSettingsScreen } from "./SiteSettingsScreen";
export { WebsiteScreen } from "./WebsiteScreen";
