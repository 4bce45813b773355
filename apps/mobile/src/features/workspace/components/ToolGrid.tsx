import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { Card, IconTile, Section, Text, Touchable, useIsLargeText } from "../../../components/ui";
import { maxFontScale, spacing } from "../../../styles/theme";
import { useWorkspace } from "../../business/workspace";
import type { Tool } from "../../business/workspaceEntries";
import { TOOLS } from "../tools";
import { useOpenRoute } from "../useOpenRoute";

interface ToolTileProps extends Pick<Tool, "icon" | "tone"> {
  label: string;
  onPress(): void;
}

function ToolTile({ label, icon, tone, onPress }: ToolTileProps): ReactElement {
  const width = useIsLargeText() ? "33.3%" : "25%";
  return (
    <Touchable onPress={onPress} style={[styles.tool, { width }]}>
      <IconTile icon={icon} tone={tone} size={52} />
      <Text
        variant="label"
        color="textPrimary"
        align="center"
        maxFontSizeMultiplier={maxFontScale.fixed}
      >
        {label}
      </Text>
    </Touchable>
  );
}

export function ToolGrid(): ReactElement {
  const { t } = useTranslation();
  const openRoute = useOpenRoute();
  const { business, hasPermission } = useWorkspace();
  const [isExpanded, setIsExpanded] = useState(false);
  const tools = TOOLS.filter(
    ({ permission, module }) =>
      (!permission || hasPermission(permission)) &&
      (!module || business.activeModules.includes(module))
  );
  const secondaryTools = tools.filter(tool =>
    tool.secondaryIndustries?.includes(business.industry)
  );
  const primaryTools = tools.filter(tool => !secondaryTools.includes(tool));
  const visibleTools = isExpanded ? [...primaryTools, ...secondaryTools] : primaryTools;
  return (
    <Section title={t("workspace.tools")}>
      <Card style={styles.grid}>
        {visibleTools.map(({ labelKey, labelKeyByIndustry, icon, tone, route }) => (
          <ToolTile
            key={route}
            label={t(labelKeyByIndustry?.[business.industry] ?? labelKey)}
            icon={icon}
            tone={tone}
            onPress={() => openRoute(route)}
          />
        ))}
        {visibleTools.length < tools.length && (
          <ToolTile
            label={t("workspace.moreTools")}
            icon="dots-horizontal"
            tone="blue"
            onPress={() => setIsExpanded(true)}
          />
        )}
      </Card>
    </Section>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: "row", flexWrap: "wrap", columnGap: 0, paddingHorizontal: spacing.sm },
  tool: { alignItems: "center", gap: spacing.xs }
});
