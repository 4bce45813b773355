import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Column, Icon, RemoteImage, Row, Text, Touchable } from "../../../components/ui";
import { useIsOnline } from "../../../services/appRuntime";
import { radius, size, spacing } from "../../../styles/theme";
import { useTheme } from "../../../styles/ThemeProvider";
import { useUploads } from "../useUploads";
import { PhotoSourceSheet } from "./PhotoSourceSheet";
import { UploadList } from "./UploadList";

const TILE_SIZE = 88;

export interface Photo {
  id: string;
  thumbnailUrl: string;
}

interface PhotoListFieldProps {
  value: Photo[];
  maxCount: number;
  onChange(photos: Photo[]): void;
  /** A form disables saving while this reports true. */
  onUploadingChange(isUploading: boolean): void;
}

/** Photos that are uploaded as soon as they are chosen, and attached when the form is saved. */
export function PhotoListField({
  value,
  maxCount,
  onChange,
  onUploadingChange
}: PhotoListFieldProps): ReactElement {
  const { t } = useTranslation();
  const { colors, tones } = useTheme();
  const isOnline = useIsOnline();
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const uploader = useUploads({
    onUploaded: ({ id, thumbnailUrl, url }) =>
      onChange([...value, { id, thumbnailUrl: thumbnailUrl ?? url }]),
    onUploadingChange
  });
  const remainingCount = maxCount - value.length - uploader.uploads.length;

  return (
    <Column gap="sm">
      <Row gap="sm" style={styles.tiles}>
        {value.map((photo, index) => (
          <View key={photo.id}>
            <RemoteImage url={photo.thumbnailUrl} style={styles.tile} />
            <Touchable
              aria-label={t("media.removeNumberedPhoto", { number: index + 1 })}
              onPress={() => onChange(value.filter(({ id }) => id !== photo.id))}
              style={styles.removeButton}
            >
              <View style={[styles.removeIcon, { backgroundColor: colors.cardBackground }]}>
                <Icon name="close" size={16} />
              </View>
            </Touchable>
          </View>
        ))}
        {remainingCount > 0 && (
          <Touchable
            disabled={!isOnline}
            onPress={() => setIsMenuOpen(true)}
            style={[styles.tile, { backgroundColor: tones.green.tint }]}
          >
            <Icon name="camera-plus-outline" tone="green" />
            <Text variant="badge" tone="green" align="center" maxFontSizeMultiplier={1.3}>
              {t("media.addPhoto")}
            </Text>
          </Touchable>
        )}
      </Row>
      <UploadList {...uploader} />
      {isMenuOpen && (
        <PhotoSourceSheet
          maxCount={remainingCount}
          onPick={uploader.startUploads}
          onClose={() => setIsMenuOpen(false)}
        />
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  tiles: { flexWrap: "wrap" },
  tile: {
    width: TILE_SIZE,
    height: TILE_SIZE,
    borderRadius: radius.field,
    alignItems: "center",
    justifyContent: "center",
    gap: spacing.xs
  },
  removeButton: {
    position: "absolute",
    top: 0,
    right: 0,
    width: size.touchTarget,
    height: size.touchTarget,
    alignItems: "flex-end",
    padding: spacing.xs
  },
  removeIcon: { borderRadius: radius.full, padding: spacing.xs }
});
