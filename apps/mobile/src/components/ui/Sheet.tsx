import BottomSheet, {
  BottomSheetBackdrop,
  BottomSheetScrollView,
  type BottomSheetBackdropProps,
  type BottomSheetBackgroundProps
} from "@gorhom/bottom-sheet";
import type { ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { KeyboardAvoidingView } from "react-native-keyboard-controller";
import { Portal } from "react-native-paper";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { radius, spacing } from "../../styles/theme";
import { useTheme } from "../../styles/ThemeProvider";
import { Text } from "./Text";
import { useBackButton } from "./useBackButton";

interface SheetProps {
  title: string;
  /** Keeps the title for screen readers only. */
  isTitleHidden?: boolean;
  /** A fixed height, for content whose own height changes as the user types. */
  isTall?: boolean;
  onClose(): void;
  /**
   * Has no gutter, so that rows can span the sheet; wrap other content in `Gutter`. Keep a text
   * field's state in a child component: the portal renders a parent's state one frame late.
   */
  children: ReactNode;
}

function SheetBackdrop(props: BottomSheetBackdropProps): ReactElement {
  const { t } = useTranslation();
  return (
    <BottomSheetBackdrop
      {...props}
      appearsOnIndex={0}
      disappearsOnIndex={-1}
      accessibilityLabel={t("common.close")}
    />
  );
}

// The library's own background and handle announce themselves as sliders, in English only.
function SheetBackground({ style }: BottomSheetBackgroundProps): ReactElement {
  return (
    <View
      style={[style, styles.background, { backgroundColor: useTheme().colors.cardBackground }]}
    />
  );
}

function SheetHandle(): ReactElement {
  return <View style={[styles.handle, { backgroundColor: useTheme().colors.separator }]} />;
}

/** Opens when it is mounted. The parent unmounts it in `onClose`. */
export function Sheet({
  title,
  isTitleHidden,
  isTall,
  onClose,
  children
}: SheetProps): ReactElement {
  const insets = useSafeAreaInsets();
  useBackButton(onClose);

  return (
    <Portal>
      <KeyboardAvoidingView behavior="padding" style={styles.fill}>
        <View role="dialog" aria-modal aria-label={title} style={styles.fill}>
          <BottomSheet
            accessible={false}
            accessibilityRole={null}
            accessibilityLabel={null}
            enablePanDownToClose
            enableDynamicSizing={!isTall}
            snapPoints={isTall ? ["100%"] : undefined}
            topInset={insets.top + spacing.xxl}
            onClose={onClose}
            backdropComponent={SheetBackdrop}
            backgroundComponent={SheetBackground}
            handleComponent={SheetHandle}
          >
            <BottomSheetScrollView
              keyboardShouldPersistTaps="handled"
              contentContainerStyle={{ paddingBottom: insets.bottom + spacing.lg }}
            >
              {!isTitleHidden && (
                <Text variant="screenTitle" role="heading" style={styles.title}>
                  {title}
                </Text>
              )}
              {children}
            </BottomSheetScrollView>
          </BottomSheet>
        </View>
      </KeyboardAvoidingView>
    </Portal>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  background: { borderTopLeftRadius: radius.sheet, borderTopRightRadius: radius.sheet },
  handle: {
    alignSelf: "center",
    width: 36,
    height: 4,
    borderRadius: radius.full,
    marginVertical: spacing.md
  },
  title: { paddingHorizontal: spacing.lg, paddingBottom: spacing.sm }
});
