import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Button, Column, Icon, Row, Text, Touchable } from "../../../components/ui";
import { radius, size, spacing } from "../../../styles/theme";
import { useTheme } from "../../../styles/ThemeProvider";
import { AttachmentSourceSheet } from "../../media/components/AttachmentSourceSheet";
import { DocumentFileRow } from "../../media/components/DocumentFileRow";
import { MediaTile } from "../../media/components/MediaTile";
import { MediaViewer } from "../../media/components/MediaViewer";
import { UploadList } from "../../media/components/UploadList";
import { useUploads } from "../../media/useUploads";
import type { Media } from "../queries";

interface AttachmentsFieldProps {
  value: Media[];
  maxCount: number;
  allowsDocuments: boolean;
  onChange(items: Media[]): void;
  onUploadingChange(isUploading: boolean): void;
}

/** Files that are uploaded as soon as they are chosen, and attached when the post is saved. */
export function AttachmentsField({
  value,
  maxCount,
  allowsDocuments,
  onChange,
  onUploadingChange
}: AttachmentsFieldProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const [viewedItem, setViewedItem] = useState<Media | null>(null);
  const uploader = useUploads({
    onUploaded: media => onChange([...value, media]),
    onUploadingChange
  });
  const remainingCount = maxCount - value.length - uploader.uploads.length;
  const isSingle = maxCount === 1;

  return (
    <Column gap="md">
      {value.length > 0 && (
        <Row style={styles.items}>
          {value.map((media, index) => (
            <View
              key={media.id}
              style={[
                styles.item,
                (isSingle || media.kind === "document") && styles.wideItem,
                media.kind === "document" && styles.document
              ]}
            >
              {media.kind === "document" ? (
                <DocumentFileRow media={media} />
              ) : (
                <MediaTile
                  media={media}
                  number={index + 1}
                  isLarge={isSingle}
                  style={styles.tile}
                  onPress={() => setViewedItem(media)}
                />
              )}
              <Touchable
                aria-label={t("feed.composer.removeFile", { name: media.fileName })}
                onPress={() => onChange(value.filter(({ id }) => id !== media.id))}
                style={styles.removeButton}
              >
                <View style={[styles.removeIcon, { backgroundColor: colors.scrim }]}>
                  <Icon name="close" size={16} color="onMedia" />
                </View>
              </Touchable>
            </View>
          ))}
        </Row>
      )}
      <UploadList {...uploader} />
      {remainingCount > 0 && (
        <Button
          label={t(allowsDocuments ? "feed.composer.addFiles" : "feed.composer.addStoryFile")}
          icon="image-plus-outline"
          variant="tonal"
          requiresConnection
          onPress={() => setIsSheetOpen(true)}
        />
      )}
      {!isSingle && value.length > 0 && (
        <Text variant="secondary" align="center">
          {t("feed.composer.fileCount", { total: value.length, limit: maxCount })}
        </Text>
      )}
      {isSheetOpen && (
        <AttachmentSourceSheet
          maxCount={remainingCount}
          allowsDocuments={allowsDocuments}
          onPick={uploader.startUploads}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
      {viewedItem && (
        <MediaViewer items={[viewedItem]} initialIndex={0} onClose={() => setViewedItem(null)} />
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  items: { flexWrap: "wrap", margin: -spacing.xs },
  item: { width: "33.33%", padding: spacing.xs },
  wideItem: { width: "100%" },
  document: { paddingRight: size.touchTarget },
  tile: { aspectRatio: 1, borderRadius: radius.field },
  removeButton: {
    position: "absolute",
    top: 0,
    right: 0,
    width: size.touchTarget,
    height: size.touchTarget,
    alignItems: "center",
    justifyContent: "center"
  },
  removeIcon: { borderRadius: radius.full, padding: spacing.xs }
});
