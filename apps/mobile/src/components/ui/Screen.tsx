import type { ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { KeyboardAwareScrollView, KeyboardStickyView } from "react-native-keyboard-controller";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { useGoBack } from "../../navigation/hooks";
import { useIsOnline } from "../../services/appRuntime";
import { maxFontScale, spacing } from "../../styles/theme";
import { useTheme } from "../../styles/ThemeProvider";
import { Banner } from "./Banner";
import { IconButton } from "./IconButton";
import { Column, Row } from "./Layout";
import { MaxFontScaleContext, Text } from "./Text";
import { useRefreshControl } from "./useRefreshControl";

// A focused field scrolls clear of the footer, which moves up with the keyboard.
const FOOTER_CLEARANCE = 120;

export interface ScreenProps {
  title?: string;
  subtitle?: string;
  /** Replaces the title and subtitle. */
  headerContent?: ReactNode;
  /** Icon buttons at the end of the header. */
  actions?: ReactNode;
  /** "tab" and "root" have a large title and no back button. A tab leaves the bottom inset to its bar. */
  kind?: "pushed" | "tab" | "root";
  /** Uses the background on which cards stand. */
  isGrouped?: boolean;
  offlineMessage?: string;
  children: ReactNode;
}

export function Screen({
  title,
  subtitle,
  headerContent,
  actions,
  kind = "pushed",
  isGrouped,
  offlineMessage,
  children
}: ScreenProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const isOnline = useIsOnline();
  const goBack = useGoBack();
  const isPushed = kind === "pushed";
  const backgroundColor = isGrouped ? colors.groupedBackground : colors.background;

  return (
    <View
      style={[
        styles.screen,
        {
          backgroundColor,
          paddingTop: insets.top,
          paddingBottom: kind === "tab" ? 0 : insets.bottom
        }
      ]}
    >
      <MaxFontScaleContext value={maxFontScale.fixed}>
        <Row style={styles.header}>
          {isPushed && <IconButton icon="arrow-left" label={t("common.back")} onPress={goBack} />}
          <Column isFlexible style={isPushed ? styles.pushedTitle : styles.largeTitle}>
            {headerContent}
            {title ? (
              <Text
                variant={isPushed ? "screenTitle" : "tabTitle"}
                role="heading"
                numberOfLines={1}
              >
                {title}
              </Text>
            ) : null}
            {subtitle ? (
              <Text variant="secondary" numberOfLines={1}>
                {subtitle}
              </Text>
            ) : null}
          </Column>
          {actions}
        </Row>
      </MaxFontScaleContext>
      {!isOnline && (
        <Banner
          isFullWidth
          tone="amber"
          icon="cloud-off-outline"
          message={offlineMessage ?? t("common.offlineBanner")}
        />
      )}
      {children}
    </View>
  );
}

/** A screen's scrolling body, with the gutter. It keeps the focused field above the keyboard. */
export function ScrollContent({
  children,
  onRefresh
}: {
  children: ReactNode;
  onRefresh?(): unknown;
}): ReactElement {
  return (
    <KeyboardAwareScrollView
      bottomOffset={FOOTER_CLEARANCE}
      keyboardShouldPersistTaps="handled"
      refreshControl={useRefreshControl(onRefresh)}
      style={styles.screen}
      contentContainerStyle={styles.scrollContent}
    >
      {children}
    </KeyboardAwareScrollView>
  );
}

/** Pins the screen's main action to the bottom, above the keyboard. Make it the screen's last child. */
export function ScreenFooter({ children }: { children: ReactNode }): ReactElement {
  const { colors } = useTheme();
  const { bottom } = useSafeAreaInsets();
  // The footer's background extends under the home indicator, over the screen's own padding.
  const insetStyle = { marginBottom: -bottom, paddingBottom: bottom + spacing.md };
  return (
    <KeyboardStickyView
      offset={{ opened: bottom }}
      style={[
        styles.footer,
        insetStyle,
        { backgroundColor: colors.background, borderColor: colors.separator }
      ]}
    >
      {children}
    </KeyboardStickyView>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  header: { minHeight: 60, padding: spacing.xs },
  pushedTitle: { paddingHorizontal: spacing.sm },
  largeTitle: { paddingHorizontal: spacing.md },
  scrollContent: { padding: spacing.lg, paddingTop: spacing.sm, gap: spacing.lg },
  footer: {
    borderTopWidth: 1,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.md,
    gap: spacing.sm
  }
});
