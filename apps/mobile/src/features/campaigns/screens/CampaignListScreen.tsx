import { useFocusEffect } from "@react-navigation/native";
import { useCallback, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import {
  EmptyState,
  IconButton,
  IconTile,
  ListRow,
  PagedList,
  Screen,
  StatusBadge
} from "../../../components/ui";
import type { ScreenProps } from "../../../navigation/types";
import { useWorkspace } from "../../business/workspace";
import { joinDetails } from "../../documents/documentDisplay";
import { CHANNEL_ICONS, STATUS_TONES } from "../campaignDisplay";
import { useCampaignsQuery, type Campaign } from "../queries";

export function CampaignListScreen({ navigation }: ScreenProps<"Campaigns">): ReactElement {
  const { t } = useTranslation();
  const { formatDate, formatNumber } = useWorkspace();
  const query = useCampaignsQuery();
  const { refetch } = query;
  // The counts change without any write from this device.
  useFocusEffect(useCallback(() => void refetch({ cancelRefetch: false }), [refetch]));
  const addAction = {
    label: t("campaigns.new"),
    requiresConnection: true,
    onPress: () => navigation.navigate("NewCampaign")
  };

  function describeCampaign({ tag, sentAt, createdAt, sentCount, openCount }: Campaign): string {
    const audience = joinDetails([tag, formatDate(sentAt ?? createdAt)]);
    if (!sentAt) return audience;
    return `${audience}\n${t("campaigns.counts", { sent: formatNumber(sentCount), opened: formatNumber(openCount) })}`;
  }

  return (
    <Screen title={t("campaigns.title")} actions={<IconButton icon="plus" {...addAction} />}>
      <PagedList
        query={query}
        renderItem={campaign => (
          <ListRow
            title={campaign.message}
            subtitle={describeCampaign(campaign)}
            leading={<IconTile icon={CHANNEL_ICONS[campaign.channel]} tone="violet" size={44} />}
            trailing={
              <StatusBadge
                label={t(`campaigns.statuses.${campaign.status}`)}
                tone={STATUS_TONES[campaign.status]}
              />
            }
            onPress={() => navigation.navigate("Campaign", { campaignId: campaign.id })}
          />
        )}
        emptyState={
          <EmptyState
            icon="bullhorn-outline"
            tone="violet"
            title={t("campaigns.emptyTitle")}
            message={t("campaigns.emptyMessage")}
            action={addAction}
          />
        }
      />
    </Screen>
  );
}
