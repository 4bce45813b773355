import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Button, Card, IconButton, Row, Section, Text, useFeedback } from "../../../components/ui";
import type { Schemas } from "../../../services/api/types";
import { DocumentFileRow } from "../../media/components/DocumentFileRow";
import { UploadList } from "../../media/components/UploadList";
import { useFilePicker } from "../../media/useFilePicker";
import { useUploads } from "../../media/useUploads";

interface CvFieldProps {
  initialCv: Schemas["Media"] | null;
  hint: string;
  error?: string;
  isOptional?: boolean;
  onChange(mediaId: string | null): void;
  onUploadingChange(isUploading: boolean): void;
}

export function CvField({
  initialCv,
  hint,
  error,
  isOptional,
  onChange,
  onUploadingChange
}: CvFieldProps): ReactElement {
  const { t } = useTranslation();
  const pickFiles = useFilePicker();
  const { showToast } = useFeedback();
  const [cv, setCv] = useState(initialCv);

  function changeCv(media: Schemas["Media"] | null): void {
    if (media && media.kind !== "document") return showToast(t("jobs.cv.notDocument"));
    setCv(media);
    onChange(media?.id ?? null);
  }

  const uploads = useUploads({ onUploaded: changeCv, onUploadingChange });
  return (
    <Section title={t("jobs.cv.title")}>
      <Card>
        {cv && <DocumentFileRow media={cv} />}
        <UploadList {...uploads} />
        <Row gap="sm">
          <Button
            isFlexible
            variant="tonal"
            icon="paperclip"
            label={t(cv ? "jobs.cv.replace" : "jobs.cv.attach")}
            isDisabled={uploads.uploads.length > 0}
            requiresConnection
            onPress={async () => uploads.startUploads(await pickFiles({ source: "documents" }))}
          />
          {cv && isOptional && (
            <IconButton
              icon="trash-can-outline"
              label={t("jobs.cv.remove")}
              onPress={() => changeCv(null)}
            />
          )}
        </Row>
        {error ? (
          <Text variant="secondary" color="danger" role="alert">
            {error}
          </Text>
        ) : (
          <Text variant="secondary">{hint}</Text>
        )}
      </Card>
    </Section>
  );
}
