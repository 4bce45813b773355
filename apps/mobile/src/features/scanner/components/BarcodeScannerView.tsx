import { useIsFocused } from "@react-navigation/native";
import { focusManager } from "@tanstack/react-query";
import { useState, useSyncExternalStore, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Linking, StyleSheet, View } from "react-native";
import { Button, Column, IconTile, Row, Text } from "../../../components/ui";
import { useServices } from "../../../services/appRuntime";
import { darkTheme, radius, spacing } from "../../../styles/theme";
import { useTheme } from "../../../styles/ThemeProvider";
import { createRepeatFilter } from "../repeatFilter";

const VIEWFINDER_HEIGHT = 180;
// The preview is dark in both themes.
const { colors: viewfinderColors } = darkTheme;

interface BarcodeScannerViewProps {
  /** Called once when a code enters the view. The caller gives the haptic feedback. */
  onScan(code: string): void;
  /** Pauses the camera, for example while a sheet covers it. */
  isPaused?: boolean;
}

function CameraNotice({ reason }: { reason: "denied" | "unavailable" }): ReactElement {
  const { t } = useTranslation();
  const backgroundColor = useTheme().tones.amber.tint;
  return (
    <Column gap="sm" style={[styles.notice, { backgroundColor }]}>
      <Row gap="md" accessible role="alert">
        <IconTile icon="camera-off-outline" tone="amber" />
        <Column isFlexible>
          <Text variant="rowTitle">{t(`scanner.${reason}.title`)}</Text>
          <Text variant="secondary">{t(`scanner.${reason}.message`)}</Text>
        </Column>
      </Row>
      {reason === "denied" && (
        <Button label={t("common.openSettings")} onPress={() => void Linking.openSettings()} />
      )}
    </Column>
  );
}

/** Scans continuously while its screen is in front. It has no gutter of its own. */
export function BarcodeScannerView({ onScan, isPaused }: BarcodeScannerViewProps): ReactElement {
  const { t } = useTranslation();
  const { scanner, crashReporter } = useServices();
  const status = scanner.useCameraStatus();
  const isScreenFocused = useIsFocused();
  const isAppFocused = useSyncExternalStore(focusManager.subscribe, () => focusManager.isFocused());
  const [filterRepeats] = useState(createRepeatFilter);
  const [hasFailed, setHasFailed] = useState(false);

  if (status === "denied") return <CameraNotice reason="denied" />;
  if (status === "unavailable" || hasFailed) return <CameraNotice reason="unavailable" />;
  return (
    <View accessible role="img" aria-label={t("scanner.viewfinder")} style={styles.viewfinder}>
      {status === "ready" && (
        <scanner.Camera
          isActive={isScreenFocused && isAppFocused && !isPaused}
          onFrame={codes => filterRepeats(codes).forEach(code => onScan(code))}
          onError={error => {
            crashReporter.reportError(error);
            setHasFailed(true);
          }}
        />
      )}
      <View style={styles.target} />
      <Text variant="label" style={styles.hint}>
        {t("scanner.hint")}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  notice: { borderRadius: radius.card, padding: spacing.lg },
  viewfinder: {
    height: VIEWFINDER_HEIGHT,
    borderRadius: radius.card,
    overflow: "hidden",
    alignItems: "center",
    padding: spacing.lg,
    gap: spacing.md,
    backgroundColor: viewfinderColors.inputBackground
  },
  target: {
    flex: 1,
    width: "75%",
    borderRadius: radius.field,
    borderWidth: 3,
    borderColor: viewfinderColors.primary
  },
  hint: {
    color: viewfinderColors.textPrimary,
    backgroundColor: viewfinderColors.scrim,
    borderRadius: radius.tile,
    overflow: "hidden",
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs
  }
});
