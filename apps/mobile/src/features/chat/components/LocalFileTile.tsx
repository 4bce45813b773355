import { Image } from "expo-image";
import type { ReactElement } from "react";
import { StyleSheet } from "react-native";
import { Column, IconTile, Row, Text, type IconName } from "../../../components/ui";
import type { LocalFile } from "../../../platform/media";
import { radius, size, spacing } from "../../../styles/theme";
import { formatFileSize } from "../../media/mediaFormatting";
import { describeContent, getLocalFileKind } from "../messageDisplay";

const FILE_ICONS: Record<"video" | "audio" | "document", IconName> = {
  video: "video-outline",
  audio: "microphone-outline",
  document: "file-document-outline"
};

/** A file that has not been uploaded yet. */
export function LocalFileTile({ file }: { file: LocalFile }): ReactElement {
  const fileKind = getLocalFileKind(file);
  return (
    <Row gap="sm" style={styles.row}>
      {fileKind === "image" ? (
        <Image source={{ uri: file.uri }} accessibilityLabel="" style={styles.thumbnail} />
      ) : (
        <IconTile icon={FILE_ICONS[fileKind]} tone="violet" size={size.touchTarget} />
      )}
      <Column isFlexible>
        <Text variant="label" color="textPrimary" numberOfLines={1}>
          {fileKind === "document" ? file.name : describeContent({ text: "", fileKind })}
        </Text>
        <Text variant="secondary">{formatFileSize(file.sizeBytes)}</Text>
      </Column>
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { padding: spacing.xs },
  thumbnail: { width: size.touchTarget, height: size.touchTarget, borderRadius: radius.tile }
});
