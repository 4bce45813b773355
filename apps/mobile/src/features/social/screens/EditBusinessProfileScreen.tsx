import { hasPermission, publicProfileInputSchema } from "@tradehall/shared";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { FormScreen, FormTextField, useSchemaForm } from "../../../components/form";
import { AccessDeniedState, Card, Screen } from "../../../components/ui";
import { useGoBack } from "../../../navigation/hooks";
import type { ScreenProps } from "../../../navigation/types";
import type { Schemas } from "../../../services/api/types";
import { useMembershipsQuery } from "../../business/queries";
import { AvatarPicker } from "../../media/components/AvatarPicker";
import { QueryScreen } from "../../settings/components/QueryScreen";
import { useChangePublicProfile } from "../businessQueries";

function PublicProfileForm({ business }: { business: Schemas["Business"] }): ReactElement {
  const { t } = useTranslation();
  const goBack = useGoBack();
  const changeProfile = useChangePublicProfile(business.id);
  const [isUploading, setIsUploading] = useState(false);
  const form = useSchemaForm(publicProfileInputSchema, {
    description: business.description,
    logoMediaId: business.logoMediaId
  });
  return (
    <FormScreen
      title={t("social.business.edit")}
      subtitle={business.name}
      form={form}
      submitLabel={t("common.save")}
      isSubmitDisabled={isUploading}
      onSubmit={values => changeProfile.mutateAsync(values).then(goBack)}
    >
      <Card>
        <AvatarPicker
          name={business.name}
          initialUrl={business.logoUrl}
          onChange={mediaId => form.setValue("logoMediaId", mediaId, { shouldDirty: true })}
          onUploadingChange={setIsUploading}
        />
        <FormTextField
          control={form.control}
          name="description"
          label={t("social.business.description")}
          hint={t("social.business.publicHint")}
          multiline
          isOptional
        />
      </Card>
    </FormScreen>
  );
}

export function EditBusinessProfileScreen({
  route
}: ScreenProps<"EditBusinessProfile">): ReactElement {
  const { t } = useTranslation();
  const title = t("social.business.edit");
  return (
    <QueryScreen title={title} query={useMembershipsQuery()}>
      {members => {
        const member = members.find(({ business }) => business.id === route.params.businessId);
        return member && hasPermission(member, "business.post") ? (
          <PublicProfileForm business={member.business} />
        ) : (
          <Screen title={title}>
            <AccessDeniedState />
          </Screen>
        );
      }}
    </QueryScreen>
  );
}
