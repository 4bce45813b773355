import { useRef, useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { FlatList, Modal, StyleSheet, useWindowDimensions, View } from "react-native";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { Column, IconButton, Row, Text } from "../../../components/ui";
import type { Schemas } from "../../../services/api/types";
import { darkTheme, spacing } from "../../../styles/theme";
import { DarkTheme } from "../../../styles/ThemeProvider";
import { VideoPlayer } from "./VideoPlayer";
import { ZoomableImage } from "./ZoomableImage";

interface MediaViewerProps {
  items: Schemas["Media"][];
  initialIndex: number;
  onClose(): void;
}

/** Shows photos and videos full screen, one to a page. It opens when it is mounted. */
export function MediaViewer({ items, initialIndex, onClose }: MediaViewerProps): ReactElement {
  const { t } = useTranslation();
  const { width } = useWindowDimensions();
  const insets = useSafeAreaInsets();
  const listRef = useRef<FlatList>(null);
  const [currentIndex, setCurrentIndex] = useState(initialIndex);
  const [pageHeight, setPageHeight] = useState(0);
  const [isZoomed, setIsZoomed] = useState(false);

  function stepBy(offset: number): void {
    setIsZoomed(false);
    listRef.current?.scrollToIndex({
      index: (currentIndex + offset + items.length) % items.length,
      animated: false
    });
  }

  return (
    <Modal
      aria-label={t("media.viewer")}
      animationType="fade"
      statusBarTranslucent
      navigationBarTranslucent
      onRequestClose={onClose}
    >
      <DarkTheme>
        <GestureHandlerRootView
          style={[styles.viewer, { paddingTop: insets.top, paddingBottom: insets.bottom }]}
        >
          <Row style={styles.header}>
            <IconButton icon="close" label={t("common.close")} onPress={onClose} />
            <Column isFlexible>
              {items.length > 1 && (
                <Text variant="rowTitle" aria-live="polite">
                  {t("media.position", { number: currentIndex + 1, total: items.length })}
                </Text>
              )}
            </Column>
            {items.length > 1 && (
              <>
                <IconButton
                  icon="chevron-left"
                  label={t("media.previous")}
                  onPress={() => stepBy(-1)}
                />
                <IconButton
                  icon="chevron-right"
                  label={t("media.next")}
                  onPress={() => stepBy(1)}
                />
              </>
            )}
          </Row>
          <FlatList
            ref={listRef}
            data={items}
            horizontal
            pagingEnabled
            windowSize={3}
            initialNumToRender={1}
            initialScrollIndex={initialIndex}
            scrollEnabled={!isZoomed}
            showsHorizontalScrollIndicator={false}
            getItemLayout={(_items, index) => ({ index, length: width, offset: width * index })}
            onLayout={event => setPageHeight(event.nativeEvent.layout.height)}
            onScroll={event =>
              setCurrentIndex(Math.round(event.nativeEvent.contentOffset.x / width))
            }
            renderItem={({ item, index }) => (
              <View style={{ width, height: pageHeight }}>
                {item.kind === "video" ? (
                  <VideoPlayer media={item} isPaused={index !== currentIndex} hasControls />
                ) : (
                  <ZoomableImage
                    url={item.url}
                    label={t("media.numberedPhoto", { number: index + 1 })}
                    size={{ width, height: pageHeight }}
                    isZoomed={isZoomed && index === currentIndex}
                    onZoomChange={setIsZoomed}
                  />
                )}
              </View>
            )}
          />
        </GestureHandlerRootView>
      </DarkTheme>
    </Modal>
  );
}

const styles = StyleSheet.create({
  viewer: { flex: 1, backgroundColor: darkTheme.colors.mediaBackground },
  header: { padding: spacing.sm, gap: spacing.sm }
});
