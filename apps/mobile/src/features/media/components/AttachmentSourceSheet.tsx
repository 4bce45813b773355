import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { ActionSheet, type SheetAction } from "../../../components/ui";
import type { LocalFile, PickRequest } from "../../../platform/media";
import { useFilePicker } from "../useFilePicker";

interface AttachmentSourceSheetProps {
  maxCount: number;
  allowsDocuments?: boolean;
  extraActions?: SheetAction[];
  /** Receives no files if the user cancels. */
  onPick(files: LocalFile[]): void;
  onClose(): void;
}

/** Offers the library, the camera and documents. */
export function AttachmentSourceSheet({
  maxCount,
  allowsDocuments = true,
  extraActions = [],
  onPick,
  onClose
}: AttachmentSourceSheetProps): ReactElement {
  const { t } = useTranslation();
  const pickFiles = useFilePicker();
  const pickFrom = (request: PickRequest): Promise<void> => pickFiles(request).then(onPick);
  return (
    <ActionSheet
      title={t("media.attach")}
      onClose={onClose}
      actions={[
        {
          label: t("media.choosePhotosOrVideos"),
          icon: "image-multiple-outline",
          tone: "blue",
          onPress: () => pickFrom({ source: "library", mediaType: "mixed", maxCount })
        },
        {
          label: t("media.takePhoto"),
          icon: "camera-outline",
          onPress: () => pickFrom({ source: "camera" })
        },
        {
          label: t("media.recordVideo"),
          icon: "video-outline",
          tone: "orange",
          onPress: () => pickFrom({ source: "camera", mediaType: "video" })
        },
        allowsDocuments && {
          label: t("media.document"),
          icon: "file-document-outline",
          tone: "violet",
          onPress: () => pickFrom({ source: "documents", maxCount })
        },
        ...extraActions
      ]}
    />
  );
}
