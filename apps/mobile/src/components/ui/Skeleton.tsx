import type { ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View, type DimensionValue } from "react-native";
import { radius, spacing } from "../../styles/theme";
import { useTheme } from "../../styles/ThemeProvider";
import { Card, RowGroup } from "./Card";
import { Column, Row } from "./Layout";

export function SkeletonBlock({
  width = "100%",
  height
}: {
  width?: DimensionValue;
  height: number;
}): ReactElement {
  return (
    <View
      style={{
        width,
        height,
        borderRadius: radius.tile,
        backgroundColor: useTheme().colors.inputBackground
      }}
    />
  );
}

export function SkeletonFrame({ children }: { children: ReactNode }): ReactElement {
  const { t } = useTranslation();
  return (
    <View role="progressbar" aria-label={t("common.loading")} style={styles.frame}>
      {children}
    </View>
  );
}

function SkeletonRows({ rowCount }: { rowCount: number }): ReactElement[] {
  return Array.from({ length: rowCount }, (_item, index) => (
    <Row key={index} gap="md">
      <SkeletonBlock width={44} height={44} />
      <Column isFlexible gap="sm">
        <SkeletonBlock width="60%" height={14} />
        <SkeletonBlock width="35%" height={12} />
      </Column>
    </Row>
  ));
}

export function ListSkeleton(): ReactElement {
  return (
    <SkeletonFrame>
      <SkeletonRows rowCount={8} />
    </SkeletonFrame>
  );
}

/** Stands in for a `RowGroup` on a grouped screen, whose background would hide a `ListSkeleton`. */
export function RowGroupSkeleton(): ReactElement {
  return (
    <RowGroup>
      <SkeletonFrame>
        <SkeletonRows rowCount={3} />
      </SkeletonFrame>
    </RowGroup>
  );
}

export function DetailSkeleton(): ReactElement {
  return (
    <SkeletonFrame>
      <Card>
        <SkeletonBlock width="30%" height={14} />
        <SkeletonBlock width="55%" height={36} />
      </Card>
      <Card>
        <SkeletonRows rowCount={3} />
      </Card>
    </SkeletonFrame>
  );
}

const styles = StyleSheet.create({
  frame: { flexGrow: 1, flexShrink: 1, padding: spacing.lg, gap: spacing.lg, overflow: "hidden" }
});
