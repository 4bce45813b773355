import { candidateProfileInputSchema } from "@tradehall/shared";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { FormScreen, FormSwitch, FormTextField, useSchemaForm } from "../../../components/form";
import { Card } from "../../../components/ui";
import { useGoBack } from "../../../navigation/hooks";
import { QueryScreen } from "../../settings/components/QueryScreen";
import { CvField } from "../components/CvField";
import { ExperienceFields } from "../components/ExperienceFields";
import { SkillsField } from "../components/SkillsField";
import {
  useCandidateProfileQuery,
  useSaveCandidateProfile,
  type CandidateProfile
} from "../queries";

function ProfileForm({ profile: { cv, ...values } }: { profile: CandidateProfile }): ReactElement {
  const { t } = useTranslation();
  const goBack = useGoBack();
  const saveProfile = useSaveCandidateProfile();
  const [isUploading, setIsUploading] = useState(false);
  const form = useSchemaForm(candidateProfileInputSchema, { ...values, cvMediaId: cv?.id ?? null });
  const { control } = form;
  return (
    <FormScreen
      title={t("jobs.profile.title")}
      form={form}
      submitLabel={t("jobs.profile.save")}
      isSubmitDisabled={isUploading}
      onSubmit={input => saveProfile.mutateAsync(input).then(goBack)}
    >
      <Card>
        <FormSwitch
          control={control}
          name="isOpenToWork"
          label={t("jobs.profile.openToWork")}
          hint={t("jobs.profile.openToWorkHint")}
        />
        <FormTextField
          control={control}
          name="summary"
          label={t("jobs.profile.summary")}
          placeholder={t("jobs.profile.summaryPlaceholder")}
          multiline
          isOptional
        />
        <FormTextField
          control={control}
          name="location"
          label={t("jobs.location")}
          placeholder={t("jobs.locationPlaceholder")}
          isOptional
        />
      </Card>
      <CvField
        initialCv={cv}
        hint={t("jobs.profile.cvHint")}
        isOptional
        onChange={mediaId => form.setValue("cvMediaId", mediaId, { shouldDirty: true })}
        onUploadingChange={setIsUploading}
      />
      <SkillsField control={control} />
      <ExperienceFields control={control} />
    </FormScreen>
  );
}

export function CandidateProfileScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <QueryScreen title={t("jobs.profile.title")} query={useCandidateProfileQuery()}>
      {profile => <ProfileForm profile={profile} />}
    </QueryScreen>
  );
}
