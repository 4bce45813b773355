import { FlashList } from "@shopify/flash-list";
import { useState, type ReactElement } from "react";
import { StyleSheet } from "react-native";
import { MediaTile } from "../../media/components/MediaTile";
import { MediaViewer } from "../../media/components/MediaViewer";
import type { Media } from "../types";

const COLUMN_COUNT = 3;

export function SharedMediaGrid({
  items,
  onEndReached
}: {
  items: Media[];
  onEndReached(): void;
}): ReactElement {
  const [viewedIndex, setViewedIndex] = useState<number | null>(null);
  return (
    <>
      <FlashList
        data={items}
        numColumns={COLUMN_COUNT}
        keyExtractor={media => media.id}
        renderItem={({ item, index }) => (
          <MediaTile
            media={item}
            number={index + 1}
            style={styles.tile}
            onPress={() => setViewedIndex(index)}
          />
        )}
        onEndReached={onEndReached}
      />
      {viewedIndex !== null && (
        <MediaViewer
          items={items}
          initialIndex={viewedIndex}
          onClose={() => setViewedIndex(null)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({ tile: { aspectRatio: 1, margin: 1 } });
