import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Column, IconButton, ProgressBar, Row, Text } from "../../../components/ui";
import { describeError } from "../../../i18n/describeError";
import type { Uploads } from "../useUploads";

/** Each unfinished upload's progress or failure, with Retry and Cancel. */
export function UploadList({ uploads, startUploads, cancelUpload }: Uploads): ReactElement[] {
  const { t } = useTranslation();
  return uploads.map(({ file, fraction, error }) => (
    <Row key={file.uri} gap="xs">
      <Column isFlexible gap="xs">
        <Text variant="label" color="textPrimary" numberOfLines={1}>
          {file.name}
        </Text>
        {error ? (
          <Text variant="secondary" color="danger" role="alert">
            {describeError(error)}
          </Text>
        ) : (
          <ProgressBar fraction={fraction} label={t("media.uploading", { name: file.name })} />
        )}
      </Column>
      {Boolean(error) && (
        <IconButton
          icon="refresh"
          label={t("media.retryUpload", { name: file.name })}
          requiresConnection
          onPress={() => startUploads([file])}
        />
      )}
      <IconButton
        icon="close"
        label={t("media.cancelUpload", { name: file.name })}
        onPress={() => cancelUpload(file)}
      />
    </Row>
  ));
}
