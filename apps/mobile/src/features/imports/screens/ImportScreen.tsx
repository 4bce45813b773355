import type { ImportKind } from "@tradehall/shared";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { useDiscardConfirmation } from "../../../components/form";
import { Banner, Button, Screen, ScreenFooter } from "../../../components/ui";
import { describeError } from "../../../i18n/describeError";
import { useWorkspace } from "../../business/workspace";
import { FileStep } from "../components/FileStep";
import { ImportProgress } from "../components/ImportProgress";
import { MappingForm } from "../components/MappingForm";
import { PreviewList } from "../components/PreviewList";
import {
  usePreviewImport,
  useStartImport,
  type ImportSettings,
  type UploadedImport
} from "../queries";

/** The steps after the upload: match the columns, check the preview, then import. */
function UploadedFileSteps({
  kind,
  upload,
  onChooseAnother
}: {
  kind: ImportKind;
  upload: UploadedImport;
  onChooseAnother(): void;
}): ReactElement {
  const { t } = useTranslation();
  const { location } = useWorkspace();
  const [settings, setSettings] = useState<ImportSettings>({
    mapping: upload.mapping,
    locationId: location.id,
    contactKind: "customer"
  });
  const preview = usePreviewImport(upload.id);
  const start = useStartImport(upload.id);
  useDiscardConfirmation(!start.isSuccess);
  const title = t(`imports.titles.${kind}`);

  if (start.isSuccess) {
    return (
      <Screen title={title} isGrouped>
        <ImportProgress importId={upload.id} onRetry={() => start.mutate(settings)} />
      </Screen>
    );
  }
  if (preview.data) {
    const count = preview.data.counts.create + preview.data.counts.update;
    return (
      <Screen title={t("imports.preview")} subtitle={upload.fileName}>
        <PreviewList preview={preview.data} />
        <ScreenFooter>
          {start.isError && <Banner message={describeError(start.error)} />}
          <Button
            label={count > 0 ? t("imports.start", { count }) : t("imports.nothingToImport")}
            isDisabled={count === 0}
            isLoading={start.isPending}
            requiresConnection
            onPress={() => start.mutate(settings)}
          />
          <Button label={t("imports.changeColumns")} variant="plain" onPress={preview.reset} />
        </ScreenFooter>
      </Screen>
    );
  }
  return (
    <Screen title={title} isGrouped>
      <MappingForm
        kind={kind}
        upload={upload}
        settings={settings}
        onChange={setSettings}
        onChooseAnother={onChooseAnother}
      />
      <ScreenFooter>
        {preview.isError && <Banner message={describeError(preview.error)} />}
        <Button
          label={t("imports.preview")}
          isLoading={preview.isPending}
          requiresConnection
          onPress={() => preview.mutate(settings)}
        />
      </ScreenFooter>
    </Screen>
  );
}

function ImportScreen({ kind }: { kind: ImportKind }): ReactElement {
  const { t } = useTranslation();
  const [upload, setUpload] = useState<UploadedImport | null>(null);
  if (upload)
    return (
      <UploadedFileSteps kind={kind} upload={upload} onChooseAnother={() => setUpload(null)} />
    );
  return (
    <Screen title={t(`imports.titles.${kind}`)} isGrouped>
      <FileStep kind={kind} onUploaded={setUpload} />
    </Screen>
  );
}

export function ImportProductsScreen(): ReactElement {
  return <ImportScreen kind="products" />;
}

export function ImportContactsScreen(): ReactElement {
  return <ImportScreen kind="contacts" />;
}
