import { agreementInputSchema, type AgreementInput } from "@tradehall/shared";
import { useState, type ReactElement } from "react";
import { useController } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { FormScreen, FormTextField, useSchemaForm } from "../../../components/form";
import { Button, Card, Section, Text } from "../../../components/ui";
import type { Schemas } from "../../../services/api/types";
import { DocumentFileRow } from "../../media/components/DocumentFileRow";
import { UploadList } from "../../media/components/UploadList";
import { useFilePicker } from "../../media/useFilePicker";
import { useUploads } from "../../media/useUploads";
import { useSaveAgreement } from "../queries";

interface AgreementFormProps {
  title: string;
  submitLabel: string;
  agreement: AgreementInput & { id: string; file?: Schemas["Media"] };
  onSaved(): void;
}

export function AgreementForm({
  title,
  submitLabel,
  agreement,
  onSaved
}: AgreementFormProps): ReactElement {
  const { t } = useTranslation();
  const pickFiles = useFilePicker();
  const saveAgreement = useSaveAgreement(agreement.id);
  const form = useSchemaForm(agreementInputSchema, agreement);
  const { control } = form;
  const { field, fieldState } = useController({ control, name: "mediaId" });
  const [file, setFile] = useState(agreement.file);
  const [isUploading, setIsUploading] = useState(false);
  const uploader = useUploads({
    onUploadingChange: setIsUploading,
    onUploaded(media) {
      if (media.kind !== "document") return form.setError("mediaId", { type: "kind" });
      setFile(media);
      field.onChange(media.id);
      form.clearErrors("mediaId");
    }
  });

  return (
    <FormScreen
      title={title}
      form={form}
      submitLabel={submitLabel}
      isSubmitDisabled={isUploading}
      onSubmit={values => saveAgreement.mutateAsync(values).then(onSaved)}
    >
      <Card>
        <FormTextField control={control} name="title" label={t("agreements.agreementTitle")} />
        {file && <DocumentFileRow media={file} />}
        <UploadList {...uploader} />
        {fieldState.error && (
          <Text variant="secondary" color="danger" role="alert">
            {t("agreements.needsFile")}
          </Text>
        )}
        <Button
          label={t(file ? "agreements.replaceFile" : "agreements.attachFile")}
          icon="paperclip"
          variant="tonal"
          isDisabled={isUploading}
          requiresConnection
          onPress={() => pickFiles({ source: "documents" }).then(uploader.startUploads)}
        />
      </Card>
      <Section title={t("agreements.otherSide")}>
        <Card>
          <FormTextField
            control={control}
            name="recipientName"
            label={t("agreements.recipientName")}
            autoCapitalize="words"
          />
          <FormTextField
            control={control}
            name="recipientEmail"
            label={t("agreements.recipientEmail")}
            hint={t("agreements.recipientHint")}
            inputMode="email"
            autoCapitalize="none"
            autoCorrect={false}
          />
          <FormTextField
            control={control}
            name="message"
            label={t("agreements.message")}
            multiline
            isOptional
          />
        </Card>
      </Section>
    </FormScreen>
  );
}
