import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { ActivityIndicator } from "react-native-paper";
import { Column, Icon, IconTile, Text, Touchable, useFeedback } from "../../../components/ui";
import type { Schemas } from "../../../services/api/types";
import { radius, spacing } from "../../../styles/theme";
import { useTheme } from "../../../styles/ThemeProvider";
import { formatFileSize } from "../mediaFormatting";
import { useDocumentDownload } from "../useDocumentDownload";

interface DocumentFileRowProps {
  media: Schemas["Media"];
  onLongPress?(): void;
}

/** Downloads the document and opens it in the system's viewer. */
export function DocumentFileRow({ media, onLongPress }: DocumentFileRowProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { showErrorToast } = useFeedback();
  const download = useDocumentDownload();
  const request = { url: media.url, fileName: media.fileName, mimeType: media.mime };
  return (
    <Touchable
      aria-label={t("media.openFile", { name: media.fileName })}
      aria-busy={download.isPending}
      disabled={download.isPending}
      onPress={() => download.mutate(request, { onError: showErrorToast })}
      onLongPress={onLongPress}
      style={[styles.row, { backgroundColor: colors.inputBackground }]}
    >
      <IconTile icon="file-document-outline" tone="violet" />
      <Column isFlexible>
        <Text variant="rowTitle" numberOfLines={2}>
          {media.fileName}
        </Text>
        <Text variant="secondary">{formatFileSize(media.sizeBytes)}</Text>
      </Column>
      {download.isPending ? (
        <ActivityIndicator aria-hidden />
      ) : (
        <Icon name="tray-arrow-down" color="textSecondary" />
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.md,
    padding: spacing.sm,
    paddingRight: spacing.md,
    borderRadius: radius.tile
  }
});
