import {
  CAMPAIGN_CHANNELS,
  FOLLOWER_TAG,
  newCampaignInputSchema,
  type NewCampaignInput
} from "@tradehall/shared";
import type { ReactElement } from "react";
import { useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import {
  FormChips,
  FormScreen,
  FormSelect,
  FormTextField,
  useSchemaForm
} from "../../../components/form";
import { Card, Column, Text } from "../../../components/ui";
import { useGoBack } from "../../../navigation/hooks";
import type { ScreenProps } from "../../../navigation/types";
import { useGeneratedId } from "../../../services/appRuntime";
import { useWorkspace } from "../../business/workspace";
import { useContactTags } from "../../contacts/queries";
import { QueryScreen } from "../../settings/components/QueryScreen";
import { AudienceCard } from "../components/AudienceCard";
import { ListingField } from "../components/ListingField";
import { useAddCampaign, useCampaignQuery, useEditCampaign, type Campaign } from "../queries";

interface CampaignFormProps {
  title: string;
  campaign?: Campaign;
  onSubmit(values: NewCampaignInput): Promise<unknown>;
}

function CampaignForm({ campaign, ...screenProps }: CampaignFormProps): ReactElement {
  const { t } = useTranslation();
  const { hasPermission } = useWorkspace();
  const tags = useContactTags();
  const form = useSchemaForm(newCampaignInputSchema, {
    id: useGeneratedId(),
    tag: "",
    channel: "inApp",
    message: "",
    listingId: null,
    ...campaign
  });
  const { control } = form;
  const [tag, channel] = useWatch({ control, name: ["tag", "channel"] });
  const tagOptions = [...new Set([FOLLOWER_TAG, ...tags, tag])]
    .filter(Boolean)
    .map(value => ({ value, label: value }));

  return (
    <FormScreen {...screenProps} form={form} submitLabel={t("campaigns.review")}>
      <Card>
        <Column gap="xs">
          <FormChips
            control={control}
            name="channel"
            options={CAMPAIGN_CHANNELS.map(value => ({
              value,
              label: t(`campaigns.channels.${value}.name`)
            }))}
          />
          <Text variant="secondary">{t(`campaigns.channels.${channel}.hint`)}</Text>
        </Column>
        <FormSelect control={control} name="tag" label={t("campaigns.tag")} options={tagOptions} />
        <FormTextField
          control={control}
          name="message"
          label={t("campaigns.message")}
          placeholder={t("campaigns.messagePlaceholder")}
          multiline
        />
        {(hasPermission("marketplace.sell") || campaign?.listingId) && (
          <ListingField control={control} initialTitle={campaign?.listingTitle ?? null} />
        )}
      </Card>
      {tag !== "" && <AudienceCard tag={tag} channel={channel} />}
    </FormScreen>
  );
}

export function NewCampaignScreen({ navigation }: ScreenProps<"NewCampaign">): ReactElement {
  const { t } = useTranslation();
  const { mutateAsync } = useAddCampaign();
  return (
    <CampaignForm
      title={t("campaigns.new")}
      onSubmit={values =>
        mutateAsync(values).then(({ id }) => navigation.replace("Campaign", { campaignId: id }))
      }
    />
  );
}

export function EditCampaignScreen({ route }: ScreenProps<"EditCampaign">): ReactElement {
  const title = useTranslation().t("campaigns.edit");
  const goBack = useGoBack();
  const { mutateAsync } = useEditCampaign(route.params.campaignId);
  return (
    <QueryScreen title={title} query={useCampaignQuery(route.params.campaignId)}>
      {campaign => (
        <CampaignForm
          title={title}
          campaign={campaign}
          onSubmit={values => mutateAsync(values).then(goBack)}
        />
      )}
    </QueryScreen>
  );
}
