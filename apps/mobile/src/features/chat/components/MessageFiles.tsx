import type { ReactElement } from "react";
import { Column } from "../../../components/ui";
import { radius, spacing } from "../../../styles/theme";
import { MediaGrid } from "../../media/components/MediaGrid";
import { VoicePlayer } from "../../media/components/VoicePlayer";
import type { Media } from "../types";

export function MessageFiles({
  media,
  onLongPress
}: {
  media: Media[];
  onLongPress?(): void;
}): ReactElement {
  const recordings = media.filter(file => file.kind === "audio");
  return (
    <Column gap="xs">
      {recordings.map(file => (
        <VoicePlayer key={file.id} media={file} />
      ))}
      {recordings.length < media.length && (
        <MediaGrid
          items={media}
          cornerRadius={radius.tile - spacing.xs}
          onLongPress={onLongPress}
        />
      )}
    </Column>
  );
}
