import type { LeadStage } from "@tradehall/shared";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { Column, Icon, Text } from "../../../components/ui";
import { radius, spacing } from "../../../styles/theme";
import { useTheme } from "../../../styles/ThemeProvider";
import { STAGE_STYLES } from "../crmDisplay";

/** A stage's icon and name, filling its parent. */
export function StageTile({
  stage,
  isSelected
}: {
  stage: LeadStage;
  isSelected: boolean;
}): ReactElement {
  const { t } = useTranslation();
  const { icon, tone } = STAGE_STYLES[stage];
  const { tint, text } = useTheme().tones[tone];
  const colorProps = isSelected ? { tone } : { color: "textSecondary" as const };
  return (
    <Column
      gap="xs"
      align="center"
      justify="center"
      style={[styles.tile, isSelected && { backgroundColor: tint, borderColor: text }]}
    >
      <Icon name={icon} {...colorProps} />
      <Text
        variant="tabLabel"
        {...colorProps}
        numberOfLines={1}
        adjustsFontSizeToFit
        maxFontSizeMultiplier={1.2}
      >
        {t(`crm.stages.${stage}`)}
      </Text>
    </Column>
  );
}

const styles = StyleSheet.create({
  tile: {
    flexGrow: 1,
    paddingVertical: spacing.sm,
    borderRadius: radius.field,
    borderWidth: 1,
    borderColor: "transparent"
  }
});
