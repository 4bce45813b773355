import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { ActionSheet } from "../../../components/ui";
import type { LocalFile } from "../../../platform/media";
import { useFilePicker } from "../useFilePicker";

interface PhotoSourceSheetProps {
  maxCount: number;
  onPick(files: LocalFile[]): void;
  onRemove?(): void;
  onClose(): void;
}

export function PhotoSourceSheet({
  maxCount,
  onPick,
  onRemove,
  onClose
}: PhotoSourceSheetProps): ReactElement {
  const { t } = useTranslation();
  const pickFiles = useFilePicker();
  return (
    <ActionSheet
      title={t("media.photo")}
      onClose={onClose}
      actions={[
        {
          label: t("media.takePhoto"),
          icon: "camera-outline",
          onPress: () => pickFiles({ source: "camera" }).then(onPick)
        },
        {
          label: t("media.choosePhoto"),
          icon: "image-outline",
          tone: "blue",
          onPress: () => pickFiles({ source: "library", maxCount }).then(onPick)
        },
        onRemove !== undefined && {
          label: t("media.removePhoto"),
          icon: "trash-can-outline",
          tone: "red",
          onPress: onRemove
        }
      ]}
    />
  );
}
