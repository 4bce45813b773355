import { useState, type ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { Column } from "../../../components/ui";
import type { Schemas } from "../../../services/api/types";
import { radius } from "../../../styles/theme";
import { DocumentFileRow } from "./DocumentFileRow";
import { MediaTile } from "./MediaTile";
import { MediaViewer } from "./MediaViewer";

type Media = Schemas["Media"];

const MAX_TILE_COUNT = 5;
const MIN_ASPECT_RATIO = 4 / 5;
const MAX_ASPECT_RATIO = 16 / 9;
const TILE_GAP = 2;

/** The indexes of each row's tiles, by the number of tiles. */
const ROWS_BY_TILE_COUNT = [
  [],
  [[0]],
  [[0, 1]],
  [[0], [1, 2]],
  [
    [0, 1],
    [2, 3]
  ],
  [
    [0, 1],
    [2, 3, 4]
  ]
];

function getAspectRatio({ width, height }: Media): number {
  const aspectRatio = width && height ? width / height : 1;
  return Math.min(Math.max(aspectRatio, MIN_ASPECT_RATIO), MAX_ASPECT_RATIO);
}

interface MediaGridProps {
  items: Media[];
  cornerRadius?: number;
  onLongPress?(): void;
}

/** Photos and videos as tiles that open the viewer, then documents as rows. Its height is known before any loads. */
export function MediaGrid({
  items,
  cornerRadius = radius.field,
  onLongPress
}: MediaGridProps): ReactElement {
  const [viewedId, setViewedId] = useState<string | null>(null);
  const visuals = items.filter(media => media.kind === "image" || media.kind === "video");
  const documents = items.filter(media => media.kind === "document");
  const tileCount = Math.min(visuals.length, MAX_TILE_COUNT);
  // A recycled list row keeps its state, so the viewer is tied to a file and not to an index.
  const viewedIndex = visuals.findIndex(media => media.id === viewedId);

  function renderTile(index: number, rowLength: number): ReactElement | undefined {
    const media = visuals[index];
    if (!media) return;
    const fullWidthRatio = tileCount === 1 ? getAspectRatio(media) : MAX_ASPECT_RATIO;
    return (
      <MediaTile
        key={media.id}
        media={media}
        number={index + 1}
        isLarge={rowLength === 1}
        hiddenCount={index === tileCount - 1 ? visuals.length - tileCount : 0}
        style={{ flex: 1, aspectRatio: rowLength === 1 ? fullWidthRatio : 1 }}
        onPress={() => setViewedId(media.id)}
        onLongPress={onLongPress}
      />
    );
  }

  return (
    <Column gap="sm">
      {tileCount > 0 && (
        <View style={[styles.grid, { borderRadius: cornerRadius }]}>
          {ROWS_BY_TILE_COUNT[tileCount]?.map(indexes => (
            <View key={indexes[0]} style={styles.row}>
              {indexes.map(index => renderTile(index, indexes.length))}
            </View>
          ))}
        </View>
      )}
      {documents.map(media => (
        <DocumentFileRow key={media.id} media={media} onLongPress={onLongPress} />
      ))}
      {viewedIndex >= 0 && (
        <MediaViewer items={visuals} initialIndex={viewedIndex} onClose={() => setViewedId(null)} />
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  grid: { gap: TILE_GAP, overflow: "hidden" },
  row: { flexDirection: "row", gap: TILE_GAP }
});
