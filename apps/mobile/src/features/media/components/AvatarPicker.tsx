import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Avatar, Button, Column } from "../../../components/ui";
import { useUploads } from "../useUploads";
import { PhotoSourceSheet } from "./PhotoSourceSheet";
import { UploadList } from "./UploadList";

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
  const [url, setUrl] = useState(initialUrl);
  const [isMenuOpen, setIsMenuOpen] = useState(false);

  function setPhoto(photo: { id: string; thumbnailUrl: string | null } | null): void {
    setUrl(photo?.thumbnailUrl ?? null);
    onChange(photo?.id ?? null);
  }
  const uploader = useUploads({ onUploaded: setPhoto, onUploadingChange });

  return (
    <Column gap="xs">
      <Column align="center">
        <Avatar name={name} url={url} size={96} tone="green" />
        <Button
          label={t(url ? "media.changePhoto" : "media.addPhoto")}
          variant="plain"
          onPress={() => setIsMenuOpen(true)}
          isDisabled={uploader.uploads.length > 0}
          requiresConnection
        />
      </Column>
      <UploadList {...uploader} />
      {isMenuOpen && (
        <PhotoSourceSheet
          maxCount={1}
          onPick={uploader.startUploads}
          onRemove={url ? () => setPhoto(null) : undefined}
          onClose={() => setIsMenuOpen(false)}
        />
      )}
    </Column>
  );
}
