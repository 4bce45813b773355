import type { CampaignChannel } from "@tradehall/shared";
import type { IconName } from "../../components/ui";
import type { Tone } from "../../styles/theme";
import type { Campaign } from "./queries";

export const CHANNEL_ICONS: Record<CampaignChannel, IconName> = {
  inApp: "message-text-outline",
  post: "bullhorn-outline"
};

export const STATUS_TONES: Record<Campaign["status"], Tone> = {
  draft: "violet",
  sending: "blue",
  sent: "green"
};
