import type { ReportKind } from "@tradehall/shared";
import type { ReactElement } from "react";
import { StyleSheet } from "react-native";
import { Card, Text, Touchable } from "../../../components/ui";
import { useStackNavigation } from "../../../navigation/hooks";
import { spacing } from "../../../styles/theme";
import { useWorkspace } from "../../business/workspace";

interface FigureTileProps {
  label: string;
  amount: string;
  /** The report that the tile opens. */
  kind: ReportKind;
}

export function FigureTile({ label, amount, kind }: FigureTileProps): ReactElement {
  const navigation = useStackNavigation();
  const { formatMoney } = useWorkspace();
  return (
    <Touchable
      role="button"
      onPress={() => navigation.navigate("Report", { kind })}
      style={styles.tile}
    >
      <Card style={styles.card}>
        <Text variant="secondary">{label}</Text>
        <Text variant="screenTitle" numberOfLines={1} adjustsFontSizeToFit>
          {formatMoney(amount)}
        </Text>
      </Card>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  tile: { flexGrow: 1, flexBasis: "40%" },
  card: { flexGrow: 1, justifyContent: "space-between", gap: spacing.xs }
});
