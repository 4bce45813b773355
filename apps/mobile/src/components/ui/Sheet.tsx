import BottomSheet, {
  BottomSheetBackdrop,
  BottomSheetFlatList,
  BottomSheetScrollView,
  type BottomSheetBackdropProps,
  type BottomSheetBackgroundProps
} from "@gorhom/bottom-sheet";
import type { ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View, type ViewStyle } from "react-native";
import { KeyboardAvoidingView } from "react-native-keyboard-controller";
import { Portal } from "react-native-paper";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { radius, spacing } from "../../styles/theme";
import { useTheme } from "../../styles/ThemeProvider";
import { Text } from "./Text";
import { useBackButton } from "./useBackButton";

const INITIAL_ROW_COUNT = 20;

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

function SheetTitle({ title }: { title: string }): ReactElement {
  return (
    <Text variant="screenTitle" role="heading" style={styles.title}>
      {title}
    </Text>
  );
}

function useContentStyle(): ViewStyle {
  return { paddingBottom: useSafeAreaInsets().bottom + spacing.lg };
}

function SheetFrame({ title, isTall, onClose, children }: SheetProps): ReactElement {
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
            {children}
          </BottomSheet>
        </View>
      </KeyboardAvoidingView>
    </Portal>
  );
}

/** Opens when it is mounted. The parent unmounts it in `onClose`. */
export function Sheet({ isTitleHidden, children, ...frameProps }: SheetProps): ReactElement {
  return (
    <SheetFrame {...frameProps}>
      <BottomSheetScrollView
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={useContentStyle()}
      >
        {!isTitleHidden && <SheetTitle title={frameProps.title} />}
        {children}
      </BottomSheetScrollView>
    </SheetFrame>
  );
}

/** A full-height sheet that does not scroll itself. Its last child is a `SheetList`. */
export function ListSheet({
  children,
  ...frameProps
}: Pick<SheetProps, "title" | "onClose" | "children">): ReactElement {
  return (
    <SheetFrame {...frameProps} isTall>
      <SheetTitle title={frameProps.title} />
      {children}
    </SheetFrame>
  );
}

interface SheetListProps<Item> {
  items: readonly Item[];
  getKey(item: Item): string;
  renderItem(item: Item): ReactElement;
  emptyState: ReactElement;
}

/** Mounts only the rows near the visible area. */
export function SheetList<Item>({
  items,
  getKey,
  renderItem,
  emptyState
}: SheetListProps<Item>): ReactElement {
  return (
    <BottomSheetFlatList
      data={items}
      keyExtractor={getKey}
      renderItem={({ item }: { item: Item }) => renderItem(item)}
      ListEmptyComponent={emptyState}
      initialNumToRender={INITIAL_ROW_COUNT}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={useContentStyle()}
    />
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
