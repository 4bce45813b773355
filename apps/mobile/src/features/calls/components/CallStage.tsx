import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { Column, Row } from "../../../components/ui";
import { useAccount } from "../../../services/account";
import { darkTheme, spacing } from "../../../styles/theme";
import type { CallSession } from "../callStore";
import { INITIAL_PEER_STATE } from "../peerMesh";
import { ParticipantTile, type Tile } from "./ParticipantTile";

const COLUMN_COUNT = 2;

function splitIntoRows(tiles: Tile[]): Tile[][] {
  return Array.from({ length: Math.ceil(tiles.length / COLUMN_COUNT) }, (_value, rowIndex) =>
    tiles.slice(rowIndex * COLUMN_COUNT, (rowIndex + 1) * COLUMN_COUNT)
  );
}

/** With one other participant, the user's own picture is an inset. With more, everyone gets a tile. */
export function CallStage({ session }: { session: CallSession }): ReactElement {
  const { t } = useTranslation();
  const { userId } = useAccount();
  const { isMuted, isCameraOn, localStream, isFrontCamera } = session;
  const ownState = {
    label: t("calls.you"),
    isMuted,
    isCameraOn,
    stream: localStream,
    status: "connected",
    isMirrored: isFrontCamera
  } as const;
  const tiles = (session.call?.participants ?? []).map<Tile>(participant =>
    participant.userId === userId
      ? { ...participant, ...ownState }
      : {
          ...participant,
          ...(session.peersByUserId[participant.userId] ?? INITIAL_PEER_STATE),
          label: participant.name,
          isMirrored: false
        }
  );
  const insetTile = tiles.length === 2 && tiles.find(tile => tile.userId === userId);

  return (
    <Column isFlexible gap="sm" style={styles.stage}>
      {splitIntoRows(tiles.filter(tile => tile !== insetTile)).map((row, rowIndex) => (
        <Row key={rowIndex} isFlexible gap="sm" align="stretch">
          {row.map(tile => (
            <ParticipantTile key={tile.userId} tile={tile} style={styles.tile} />
          ))}
        </Row>
      ))}
      {insetTile && <ParticipantTile tile={insetTile} isInset style={styles.inset} />}
    </Column>
  );
}

const styles = StyleSheet.create({
  stage: { margin: spacing.sm },
  tile: { flex: 1 },
  inset: {
    position: "absolute",
    right: spacing.md,
    bottom: spacing.md,
    borderWidth: 2,
    borderColor: darkTheme.colors.background,
    width: 104,
    height: 148
  }
});
