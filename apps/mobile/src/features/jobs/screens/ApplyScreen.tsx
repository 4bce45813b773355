import { applicationInputSchema } from "@tradehall/shared";
import { useState, type ReactElement } from "react";
import { useController } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { FormScreen, FormTextField, useSchemaForm } from "../../../components/form";
import { Card } from "../../../components/ui";
import { useStackNavigation } from "../../../navigation/hooks";
import type { ScreenProps } from "../../../navigation/types";
import { useGeneratedId } from "../../../services/appRuntime";
import { QueryScreen } from "../../settings/components/QueryScreen";
import { CvField } from "../components/CvField";
import { EmployerRow } from "../components/EmployerRow";
import {
  useApply,
  useCandidateProfileQuery,
  useVacancyQuery,
  type CandidateProfile,
  type Vacancy
} from "../queries";

function ApplicationForm({
  vacancy,
  savedCv
}: {
  vacancy: Vacancy;
  savedCv: CandidateProfile["cv"];
}): ReactElement {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const apply = useApply(vacancy.id);
  const [isUploading, setIsUploading] = useState(false);
  const form = useSchemaForm(applicationInputSchema, {
    id: useGeneratedId(),
    cvMediaId: savedCv?.id,
    note: ""
  });
  const cv = useController({ control: form.control, name: "cvMediaId" });
  const { businessName, logoUrl } = vacancy;
  return (
    <FormScreen
      title={t("jobs.apply.title")}
      form={form}
      submitLabel={t("jobs.apply.send")}
      isSubmitDisabled={isUploading}
      onSubmit={async input => {
        const { id } = await apply.mutateAsync(input);
        navigation.replace("OwnApplication", { applicationId: id });
      }}
    >
      <EmployerRow
        businessName={businessName}
        logoUrl={logoUrl}
        title={vacancy.title}
        subtitle={businessName}
      />
      <CvField
        initialCv={savedCv}
        hint={t("jobs.apply.cvHint", { businessName })}
        error={cv.fieldState.error && t("jobs.cv.required")}
        onChange={cv.field.onChange}
        onUploadingChange={setIsUploading}
      />
      <Card>
        <FormTextField
          control={form.control}
          name="note"
          label={t("jobs.apply.note")}
          placeholder={t("jobs.apply.notePlaceholder")}
          multiline
          isOptional
        />
      </Card>
    </FormScreen>
  );
}

export function ApplyScreen({ route }: ScreenProps<"Apply">): ReactElement {
  const title = useTranslation().t("jobs.apply.title");
  const vacancyQuery = useVacancyQuery(route.params.vacancyId);
  const profileQuery = useCandidateProfileQuery();
  return (
    <QueryScreen title={title} query={vacancyQuery}>
      {vacancy => (
        <QueryScreen title={title} query={profileQuery}>
          {profile => <ApplicationForm vacancy={vacancy} savedCv={profile.cv} />}
        </QueryScreen>
      )}
    </QueryScreen>
  );
}
