import { CONTACT_KINDS, type NewContactInput } from "@tradehall/shared";
import { useState, type ReactElement } from "react";
import { useController } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { FormChips, FormScreen, FormTextField } from "../../../components/form";
import { Card, Section } from "../../../components/ui";
import { useWorkspace } from "../../business/workspace";
import { useContactForm } from "../useContactForm";
import { BasicContactFields } from "./BasicContactFields";
import { appendTag, TagsField } from "./TagsField";
import { TermsSection } from "./TermsSection";

interface ContactFormProps {
  title: string;
  initialValues: Partial<NewContactInput>;
  onSubmit(values: NewContactInput): Promise<unknown>;
}

export function ContactForm({ title, initialValues, onSubmit }: ContactFormProps): ReactElement {
  const { t } = useTranslation();
  const { hasPermission } = useWorkspace();
  const form = useContactForm(initialValues);
  const { control } = form;
  const { field: tags } = useController({ control, name: "tags" });
  const [typedTag, setTypedTag] = useState("");
  return (
    <FormScreen
      title={title}
      form={form}
      submitLabel={t("contacts.save")}
      onSubmit={values => onSubmit({ ...values, tags: appendTag(values.tags, typedTag) })}
    >
      <Card>
        {hasPermission("contacts.manage") && (
          <FormChips
            control={control}
            name="kind"
            options={CONTACT_KINDS.map(value => ({ value, label: t(`contacts.kinds.${value}`) }))}
          />
        )}
        <BasicContactFields control={control} />
        <FormTextField
          control={control}
          name="address"
          label={t("contacts.address")}
          multiline
          isOptional
        />
        <FormTextField
          control={control}
          name="taxNumber"
          label={t("contacts.taxNumber")}
          autoCapitalize="characters"
          autoCorrect={false}
          isOptional
        />
      </Card>
      {hasPermission("contacts.manage") && <TermsSection control={control} />}
      <Section title={t("contacts.tags")}>
        <Card>
          <TagsField
            tags={tags.value}
            onChange={tags.onChange}
            typedTag={typedTag}
            onTypedTagChange={setTypedTag}
          />
        </Card>
      </Section>
    </FormScreen>
  );
}
