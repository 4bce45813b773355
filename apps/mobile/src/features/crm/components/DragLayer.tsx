import { LEAD_STAGES } from "@tradehall/shared";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import Animated, { useAnimatedStyle } from "react-native-reanimated";
import { Column, Icon, Row, Text } from "../../../components/ui";
import { radius, spacing } from "../../../styles/theme";
import { useTheme } from "../../../styles/ThemeProvider";
import { STAGE_STYLES } from "../crmDisplay";
import type { Lead } from "../queries";
import { DROP_BAR_HEIGHT, type LeadDrag } from "../useLeadDrag";
import { LeadCard } from "./LeadCard";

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
  const { colors, tones } = useTheme();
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
        {LEAD_STAGES.map(stage => {
          const { icon, tone } = STAGE_STYLES[stage];
          const highlight = { backgroundColor: tones[tone].tint, borderColor: tones[tone].text };
          return (
            <Column
              key={stage}
              isFlexible
              gap="xs"
              align="center"
              justify="center"
              style={[styles.target, stage === targetStage && highlight]}
            >
              <Icon name={icon} tone={tone} />
              <Text variant="badge" tone={tone} numberOfLines={1} maxFontSizeMultiplier={1.1}>
                {t(`crm.stages.${stage}`)}
              </Text>
            </Column>
          );
        })}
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
  bar: { height: DROP_BAR_HEIGHT, padding: spacing.xs },
  target: { borderRadius: radius.field, borderWidth: 2, borderColor: "transparent" }
});
