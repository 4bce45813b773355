import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { ActionSheet, Avatar, Banner, Button, Column } from "../../../components/ui";
import { describeError } from "../../../i18n/describeError";
import type { LocalFile, PickSource } from "../../../platform/media";
import { useImagePicker } from "../useImagePicker";
import { useImageUpload } from "../useImageUpload";

interface AvatarPickerProps {
  name: string;
  initialUrl: string | null;
  onChange(mediaId: string | null): void;
  /** A form disables saving while this reports true. */
  onUploadingChange(isUploading: boolean): void;
}

/** A round picture that is uploaded as soon as it is chosen, and attached when the form is saved. */
export function AvatarPicker({
  name,
  initialUrl,
  onChange,
  onUploadingChange
}: AvatarPickerProps): ReactElement {
  const { t } = useTranslation();
  const pickImage = useImagePicker();
  const upload = useImageUpload();
  const [url, setUrl] = useState(initialUrl);
  const [isMenuOpen, setIsMenuOpen] = useState(false);

  function uploadFile(file: LocalFile): void {
    onUploadingChange(true);
    upload.mutate(file, {
      onSuccess(media) {
        setUrl(media.thumbnailUrl);
        onChange(media.id);
      },
      onSettled: () => onUploadingChange(false)
    });
  }

  async function choosePhoto(source: PickSource): Promise<void> {
    const file = await pickImage(source);
    if (file) uploadFile(file);
  }

  function removePhoto(): void {
    setUrl(null);
    onChange(null);
  }

  return (
    <Column gap="xs">
      <Column align="center">
        <Avatar name={name} url={url} size={96} tone="green" />
        <Button
          label={t(url ? "media.changePhoto" : "media.addPhoto")}
          variant="plain"
          onPress={() => setIsMenuOpen(true)}
          isLoading={upload.isPending}
          requiresConnection
        />
      </Column>
      {upload.isError && (
        <>
          <Banner message={describeError(upload.error)} />
          <Button
            label={t("common.retry")}
            variant="tonal"
            onPress={() => uploadFile(upload.variables)}
            requiresConnection
          />
        </>
      )}
      {isMenuOpen && (
        <ActionSheet
          title={t("media.photo")}
          onClose={() => setIsMenuOpen(false)}
          actions={[
            {
              label: t("media.takePhoto"),
              icon: "camera-outline",
              onPress: () => choosePhoto("camera")
            },
            {
              label: t("media.choosePhoto"),
              icon: "image-outline",
              tone: "blue",
              onPress: () => choosePhoto("library")
            },
            url !== null && {
              label: t("media.removePhoto"),
              icon: "trash-can-outline",
              tone: "red",
              onPress: removePhoto
            }
          ]}
        />
      )}
    </Column>
  );
}
