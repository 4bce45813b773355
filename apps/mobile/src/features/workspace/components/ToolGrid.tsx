import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { Card, IconTile, Section, Text, Touchable } from "../../../components/ui";
import { spacing } from "../../../styles/theme";
import { useWorkspace } from "../../business/workspace";
import type { Tool } from "../../business/workspaceEntries";
import { TOOLS } from "../tools";
import { useOpenRoute } from "../useOpenRoute";

export function ToolGrid(): ReactElement {
  const { t } = useTranslation();
  const openRoute = useOpenRoute();
  const { business, hasPermission } = useWorkspace();
  const getRank = (tool: Tool): number =>
    tool.secondaryIndustries?.includes(business.industry) ? 1 : 0;
  const tools = TOOLS.filter(
    ({ permission, module }) =>
      (!permission || hasPermission(permission)) &&
      (!module || business.activeModules.includes(module))
  ).sort((a, b) => getRank(a) - getRank(b));
  return (
    <Section title={t("workspace.tools")}>
      <Card style={styles.grid}>
        {tools.map(({ labelKey, labelKeyByIndustry, icon, tone, route }) => (
          <Touchable key={route} onPress={() => openRoute(route)} style={styles.tool}>
            <IconTile icon={icon} tone={tone} size={52} />
            <Text variant="label" color="textPrimary" align="center" maxFontSizeMultiplier={1.4}>
              {t(labelKeyByIndustry?.[business.industry] ?? labelKey)}
            </Text>
          </Touchable>
        ))}
      </Card>
    </Section>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: "row", flexWrap: "wrap", columnGap: 0, paddingHorizontal: spacing.sm },
  tool: { width: "25%", alignItems: "center", gap: spacing.xs }
});
