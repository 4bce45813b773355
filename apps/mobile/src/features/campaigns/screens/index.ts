export { EditCampaignScreen, NewCampaignScreen } from "./CampaignFormScreens";
export { CampaignListScreen } from "./CampaignListScreen";
export { CampaignScreen } from "./CampaignScreen";
