import { MAX_EXPERIENCE_COUNT, type CandidateProfileInput } from "@tradehall/shared";
import type { ReactElement } from "react";
import { useFieldArray, type Control } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { FormTextField } from "../../../components/form";
import { Button, Card, Section } from "../../../components/ui";

export function ExperienceFields({
  control
}: {
  control: Control<CandidateProfileInput>;
}): ReactElement {
  const { t } = useTranslation();
  const { fields, append, remove } = useFieldArray({ control, name: "experience" });
  return (
    <Section title={t("jobs.profile.experience")}>
      {fields.map((field, index) => (
        <Card key={field.id}>
          <FormTextField
            control={control}
            name={`experience.${index}.title`}
            label={t("jobs.jobTitle")}
          />
          <FormTextField
            control={control}
            name={`experience.${index}.employer`}
            label={t("jobs.profile.employer")}
          />
          <FormTextField
            control={control}
            name={`experience.${index}.period`}
            label={t("jobs.profile.period")}
            placeholder={t("jobs.profile.periodPlaceholder")}
            isOptional
          />
          <Button
            variant="plain"
            label={t("jobs.profile.removeExperience")}
            onPress={() => remove(index)}
          />
        </Card>
      ))}
      {fields.length < MAX_EXPERIENCE_COUNT && (
        <Button
          variant="tonal"
          icon="plus"
          label={t("jobs.profile.addExperience")}
          onPress={() => append({ title: "", employer: "", period: "" })}
        />
      )}
    </Section>
  );
}
