import { LEAD_STAGES } from "@tradehall/shared";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import Animated, { useAnimatedStyle } from "react-native-reanimated";
import { Column, Row } from "../../../components/ui";
import { radius, spacing } from "../../../styles/theme";
import { useTheme } from "../../../styles/ThemeProvider";
import type { Lead } from "../queries";
import { DROP_BAR_HEIGHT, type LeadDrag } from "../useLeadDrag";
import { LeadCard } from "./LeadCard";
import { StageTile } from "./StageTile";

interface DragLayerProps extends Pick<LeadDrag, "targetStage" | "cardPosition"> {
  lead: Lead;
  cardWidth: number;
}

/** The lifted card, and a bar with a target for each stage, since most columns are off screen. */
export function DragLayer({
  lead,
  cardWidth,
  targetStage,
  cardPosition
}: DragLayerProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const positionStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: cardPosition.get().x },
      { translateY: cardPosition.get().y },
      { rotate: "2deg" }
    ]
  }));
  return (
    <View style={styles.layer}>
      <Animated.View
        style={[styles.card, { width: cardWidth, borderColor: colors.primary }, positionStyle]}
      >
        <LeadCard lead={lead} />
      </Animated.View>
      <Row
        role="group"
        aria-label={t("crm.dropBar")}
        align="stretch"
        style={[styles.bar, { backgroundColor: colors.cardBackground }]}
      >
        {LEAD_STAGES.map(stage => (
          <Column key={stage} isFlexible>
            <StageTile stage={stage} isSelected={stage === targetStage} />
          </Column>
        ))}
      </Row>
    </View>
  );
}

const styles = StyleSheet.create({
  layer: {
    position: "absolute",
    inset: 0,
    justifyContent: "flex-end",
    overflow: "hidden",
    pointerEvents: "none"
  },
  card: { position: "absolute", top: 0, left: 0, borderWidth: 2, borderRadius: radius.card },
  bar: { height: DROP_BAR_HEIGHT, padding: spacing.xs }
});
