import { Children, Fragment, type ReactElement, type ReactNode } from "react";
import { StyleSheet, View, type StyleProp, type ViewStyle } from "react-native";
import { radius, spacing } from "../../styles/theme";
import { useTheme } from "../../styles/ThemeProvider";
import { Column } from "./Layout";
import { Text } from "./Text";

interface CardProps {
  children: ReactNode;
  style?: StyleProp<ViewStyle>;
}

/** Set `isOutlined` on a screen that is not grouped, whose light background matches the card's. */
export function Card({
  children,
  isOutlined,
  style
}: CardProps & { isOutlined?: boolean }): ReactElement {
  const { colors } = useTheme();
  const outline = isOutlined && { borderWidth: 1, borderColor: colors.separator };
  return (
    <View style={[styles.card, { backgroundColor: colors.cardBackground }, outline, style]}>
      {children}
    </View>
  );
}

export function Divider({ isInset = false }: { isInset?: boolean }): ReactElement {
  return (
    <View
      style={[
        styles.divider,
        isInset && styles.inset,
        { backgroundColor: useTheme().colors.separator }
      ]}
    />
  );
}

interface RowGroupProps extends CardProps {
  /** Omits the card and cancels the parent's gutter, for a screen that is not grouped. */
  isFullWidth?: boolean;
}

/** A card of rows with dividers between them. */
export function RowGroup({ children, isFullWidth, style }: RowGroupProps): ReactElement {
  return (
    <Card style={[styles.rowGroup, isFullWidth && styles.fullWidth, style]}>
      {Children.toArray(children).map((row, index) => (
        <Fragment key={(row as ReactElement).key}>
          {index > 0 && <Divider isInset />}
          {row}
        </Fragment>
      ))}
    </Card>
  );
}

export function Section({ title, children }: { title: string; children: ReactNode }): ReactElement {
  return (
    <Column gap="sm">
      <Text variant="label" role="heading" style={styles.sectionTitle}>
        {title}
      </Text>
      {children}
    </Column>
  );
}

const styles = StyleSheet.create({
  card: { borderRadius: radius.card, padding: spacing.lg, gap: spacing.lg },
  rowGroup: { padding: 0, gap: 0, overflow: "hidden" },
  fullWidth: { marginHorizontal: -spacing.lg, borderRadius: 0, backgroundColor: "transparent" },
  divider: { height: 1 },
  inset: { marginHorizontal: spacing.lg },
  sectionTitle: { marginLeft: spacing.xs }
});
