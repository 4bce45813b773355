import {
  MAX_FILE_BYTES,
  MAX_IMPORT_ROW_COUNT,
  toMegabytes,
  type ImportKind
} from "@tradehall/shared";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import {
  Banner,
  Button,
  Card,
  Column,
  IconTile,
  ListRow,
  ProgressBar,
  RowGroup,
  ScreenFooter,
  ScrollContent,
  Text
} from "../../../components/ui";
import { describeError } from "../../../i18n/describeError";
import { useWorkspace } from "../../business/workspace";
import { useFilePicker } from "../../media/useFilePicker";
import { useUploadImport, type UploadedImport } from "../queries";

const STEPS = [
  { key: "match", icon: "table-column", tone: "blue" },
  { key: "preview", icon: "eye-outline", tone: "violet" },
  { key: "repeat", icon: "shield-check-outline", tone: "green" }
] as const;

export function FileStep({
  kind,
  onUploaded
}: {
  kind: ImportKind;
  onUploaded(upload: UploadedImport): void;
}): ReactElement {
  const { t } = useTranslation();
  const { formatNumber } = useWorkspace();
  const pickFiles = useFilePicker();
  const [fraction, setFraction] = useState(0);
  const upload = useUploadImport(kind, setFraction);

  async function chooseFile(): Promise<void> {
    const [file] = await pickFiles({ source: "documents" });
    setFraction(0);
    if (file) upload.mutate(file, { onSuccess: onUploaded });
  }

  return (
    <>
      <ScrollContent>
        <Card>
          <Column align="center" gap="sm">
            <IconTile icon="file-table-outline" tone="green" size={88} isRound />
            <Text variant="screenTitle" role="heading" align="center">
              {t(`imports.introTitles.${kind}`)}
            </Text>
            <Text color="textSecondary" align="center">
              {t(`imports.intros.${kind}`)}
            </Text>
          </Column>
        </Card>
        <RowGroup>
          {STEPS.map(({ key, icon, tone }) => (
            <ListRow
              key={key}
              title={t(`imports.steps.${key}.title`)}
              subtitle={t(`imports.steps.${key}.hint`)}
              leading={<IconTile icon={icon} tone={tone} />}
            />
          ))}
        </RowGroup>
        <Text variant="secondary" align="center">
          {t("imports.limit", {
            rowCount: formatNumber(MAX_IMPORT_ROW_COUNT),
            megabytes: toMegabytes(MAX_FILE_BYTES)
          })}
        </Text>
      </ScrollContent>
      <ScreenFooter>
        {upload.isError && <Banner message={describeError(upload.error)} />}
        {upload.isPending && (
          <ProgressBar
            fraction={fraction}
            label={t("media.uploading", { name: upload.variables.name })}
          />
        )}
        <Button
          label={t("imports.chooseFile")}
          icon="file-upload-outline"
          isLoading={upload.isPending}
          requiresConnection
          onPress={chooseFile}
        />
      </ScreenFooter>
    </>
  );
}
