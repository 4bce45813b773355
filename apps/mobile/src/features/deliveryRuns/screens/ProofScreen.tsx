import { deliveryProofSchema } from "@tradehall/shared";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { FormScreen, FormTextField, useSchemaForm } from "../../../components/form";
import { Card, Section } from "../../../components/ui";
import type { ScreenProps } from "../../../navigation/types";
import { PhotoListField, type Photo } from "../../media/components/PhotoListField";
import { useRecordProof, useRunQuery } from "../queries";

export function ProofScreen({ navigation, route }: ScreenProps<"DeliveryProof">): ReactElement {
  const { runId, stopId } = route.params;
  const { t } = useTranslation();
  const stop = useRunQuery(runId).data?.stops.find(({ id }) => id === stopId);
  const recordProof = useRecordProof(route.params);
  const [photos, setPhotos] = useState<Photo[]>([]);
  const [isUploading, setIsUploading] = useState(false);
  const form = useSchemaForm(deliveryProofSchema, {
    receiverName: "",
    photoMediaId: null,
    note: ""
  });

  function changePhotos(nextPhotos: Photo[]): void {
    setPhotos(nextPhotos);
    form.setValue("photoMediaId", nextPhotos[0]?.id ?? null, { shouldDirty: true });
  }

  return (
    <FormScreen
      title={t("deliveryRuns.proof.title")}
      subtitle={stop?.contactName}
      form={form}
      submitLabel={t("deliveryRuns.proof.save")}
      isSubmitDisabled={isUploading}
      onSubmit={values =>
        recordProof.mutateAsync(values).then(() => navigation.popTo("DeliveryRun", { runId }))
      }
    >
      <Card>
        <FormTextField
          control={form.control}
          name="receiverName"
          label={t("deliveryRuns.stop.receivedBy")}
          autoCapitalize="words"
        />
        <FormTextField
          control={form.control}
          name="note"
          label={t("deliveryRuns.stop.note")}
          isOptional
        />
      </Card>
      <Section title={t("deliveryRuns.stop.photo")}>
        <Card>
          <PhotoListField
            value={photos}
            maxCount={1}
            onChange={changePhotos}
            onUploadingChange={setIsUploading}
          />
        </Card>
      </Section>
    </FormScreen>
  );
}
