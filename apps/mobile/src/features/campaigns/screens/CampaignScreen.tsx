import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import {
  Button,
  Card,
  IconTile,
  ListRow,
  QueryContent,
  RowGroup,
  Screen,
  ScreenFooter,
  ScrollContent,
  Section,
  Text
} from "../../../components/ui";
import { useGoBack, useStackNavigation } from "../../../navigation/hooks";
import type { ScreenProps } from "../../../navigation/types";
import { useWorkspace } from "../../business/workspace";
import { joinDetails } from "../../documents/documentDisplay";
import { useConfirmedAction } from "../../settings/useConfirmedAction";
import { MenuButton } from "../../social/components/MenuButton";
import { CHANNEL_ICONS } from "../campaignDisplay";
import { AudienceCard } from "../components/AudienceCard";
import { OfferedListing } from "../components/OfferedListing";
import { ResultsCard } from "../components/ResultsCard";
import {
  useAudienceQuery,
  useCampaignQuery,
  useDeleteCampaign,
  useSendCampaign,
  type Campaign
} from "../queries";

function DraftMenu({ campaignId }: { campaignId: string }): ReactElement {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const goBack = useGoBack();
  const runConfirmed = useConfirmedAction();
  const deleteCampaign = useDeleteCampaign(campaignId);
  return (
    <MenuButton
      label={t("campaigns.menu")}
      title={t("campaigns.detailTitle")}
      actions={[
        {
          label: t("campaigns.edit"),
          icon: "pencil-outline",
          requiresConnection: true,
          onPress: () => navigation.push("EditCampaign", { campaignId })
        },
        {
          label: t("campaigns.delete"),
          icon: "trash-can-outline",
          tone: "red",
          requiresConnection: true,
          onPress: () =>
            runConfirmed({
              title: t("campaigns.deleteTitle"),
              message: t("campaigns.deleteMessage"),
              confirmLabel: t("campaigns.delete"),
              run: () => deleteCampaign.mutateAsync().then(goBack)
            })
        }
      ]}
    />
  );
}

function SendFooter({ campaign: { id, tag, channel } }: { campaign: Campaign }): ReactElement {
  const { t } = useTranslation();
  const { formatNumber } = useWorkspace();
  const runConfirmed = useConfirmedAction();
  const { mutateAsync, isPending } = useSendCampaign(id);
  const count = useAudienceQuery({ tag, channel }).data?.reachableCount ?? 0;
  return (
    <ScreenFooter>
      <Button
        label={t("campaigns.send")}
        icon="send-outline"
        isLoading={isPending}
        isDisabled={count === 0}
        requiresConnection
        onPress={() =>
          runConfirmed({
            title: t("campaigns.sendTitle", { count, total: formatNumber(count) }),
            message: t("campaigns.sendMessage"),
            confirmLabel: t("campaigns.sendConfirm"),
            isDestructive: false,
            run: mutateAsync
          })
        }
      />
    </ScreenFooter>
  );
}

function CampaignDetails({ campaign }: { campaign: Campaign }): ReactElement {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const { hasPermission } = useWorkspace();
  const { channel, tag, postId, listingId, replyCount } = campaign;
  return (
    <>
      <Section title={t("campaigns.message")}>
        <Card>
          <Text selectable>{campaign.message}</Text>
          {listingId && <OfferedListing listingId={listingId} />}
        </Card>
      </Section>
      <RowGroup>
        <ListRow
          title={t(`campaigns.channels.${channel}.name`)}
          subtitle={t(`campaigns.channels.${channel}.audience`, { tag })}
          leading={<IconTile icon={CHANNEL_ICONS[channel]} tone="violet" />}
          onPress={postId ? () => navigation.push("Post", { postId }) : undefined}
        />
        {replyCount > 0 && hasPermission("crm.manage") && (
          <ListRow
            title={t("crm.title")}
            subtitle={t("campaigns.repliesHint")}
            leading={<IconTile icon="filter-outline" tone="blue" />}
            onPress={() => navigation.push("Leads")}
          />
        )}
      </RowGroup>
    </>
  );
}

export function CampaignScreen({ route }: ScreenProps<"Campaign">): ReactElement {
  const { t } = useTranslation();
  const { formatDateTime } = useWorkspace();
  const { campaignId } = route.params;
  const query = useCampaignQuery(campaignId);
  const { status, sentAt } = query.data ?? {};
  const isDraft = status === "draft";
  return (
    <Screen
      title={t("campaigns.detailTitle")}
      subtitle={
        status && joinDetails([t(`campaigns.statuses.${status}`), sentAt && formatDateTime(sentAt)])
      }
      isGrouped
      actions={isDraft && <DraftMenu campaignId={campaignId} />}
    >
      <QueryContent query={query}>
        {campaign => (
          <>
            <ScrollContent onRefresh={query.refetch}>
              {isDraft ? (
                <AudienceCard tag={campaign.tag} channel={campaign.channel} />
              ) : (
                <ResultsCard campaign={campaign} />
              )}
              <CampaignDetails campaign={campaign} />
            </ScrollContent>
            {isDraft && <SendFooter campaign={campaign} />}
          </>
        )}
      </QueryContent>
    </Screen>
  );
}
