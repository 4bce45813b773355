import type { RouteTable } from "../../navigation/types";
import { EditCampaignScreen, NewCampaignScreen } from "./screens/CampaignFormScreens";
import { CampaignListScreen } from "./screens/CampaignListScreen";
import { CampaignScreen } from "./screens/CampaignScreen";

declare module "../../navigation/types" {
  interface RouteParams {
    Campaigns: undefined;
    NewCampaign: undefined;
    Campaign: { campaignId: string };
    EditCampaign: { campaignId: string };
  }
}

const access = "campaigns.manage";

export const campaignsRoutes = {
  Campaigns: { path: "campaigns", component: CampaignListScreen, access },
  NewCampaign: { path: "campaigns/new", component: NewCampaignScreen, access },
  Campaign: { path: "campaigns/:campaignId", component: CampaignScreen, access },
  EditCampaign: { path: "campaigns/:campaignId/edit", component: EditCampaignScreen, access }
} satisfies RouteTable;
