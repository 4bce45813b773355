import type { RouteTable } from "../../navigation/types";

declare module "../../navigation/types" {
  interface RouteParams {
    Campaigns: undefined;
    NewCampaign: undefined;
    Campaign: { campaignId: string };
    EditCampaign: { campaignId: string };
  }
}

const access = "campaigns.manage";

const loadScreens = (): typeof import("./screens") => require("./screens");

export const campaignsRoutes = {
  Campaigns: { path: "campaigns", getComponent: () => loadScreens().CampaignListScreen, access },
  NewCampaign: {
    path: "campaigns/new",
    getComponent: () => loadScreens().NewCampaignScreen,
    access
  },
  Campaign: {
    path: "campaigns/:campaignId",
    getComponent: () => loadScreens().CampaignScreen,
    access
  },
  EditCampaign: {
    path: "campaigns/:campaignId/edit",
    getComponent: () => loadScreens().EditCampaignScreen,
    access
  }
} satisfies RouteTable;
