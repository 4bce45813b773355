import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import Svg, { Circle, Path, Rect } from "react-native-svg";
import { Column, IconTile, Row, Text } from "../../../components/ui";
import { spacing } from "../../../styles/theme";
import { useTheme } from "../../../styles/ThemeProvider";

/** The same drawing as assets/icon.svg, in the theme's colours. */
function Logo(): ReactElement {
  const { colors } = useTheme();
  return (
    <Svg width={88} height={88} viewBox="0 0 96 96">
      <Rect width={96} height={96} rx={24} fill={colors.primary} />
      <Path
        d="M48 19 77 37v5H19v-5zM23 46h50v30H60V62a12 12 0 0 0-24 0v14H23z"
        fill={colors.onPrimary}
      />
      <Circle cx={48} cy={33} r={4} fill={colors.primary} />
      <Path d="M41 76V62a7 7 0 0 1 14 0v14z" fill={colors.onPrimary} opacity={0.55} />
    </Svg>
  );
}

export function BrandHeader(): ReactElement {
  const { t } = useTranslation();
  return (
    <Column align="center" gap="xl" style={styles.header}>
      <Row aria-hidden gap="md">
        <IconTile icon="package-variant-closed" tone="orange" />
        <View style={styles.leftTile}>
          <IconTile icon="cash-register" tone="amber" size={52} />
        </View>
        <Logo />
        <View style={styles.rightTile}>
          <IconTile icon="chart-box-outline" tone="blue" size={52} />
        </View>
        <IconTile icon="account-group-outline" tone="violet" />
      </Row>
      <Column gap="sm">
        <Text variant="amount" role="heading" align="center">
          {t("common.appName")}
        </Text>
        <Text color="textSecondary" align="center">
          {t("auth.tagline")}
        </Text>
      </Column>
    </Column>
  );
}

const styles = StyleSheet.create({
  header: { paddingTop: spacing.xl, paddingBottom: spacing.lg },
  leftTile: { transform: [{ rotate: "-8deg" }] },
  rightTile: { transform: [{ rotate: "8deg" }] }
});
