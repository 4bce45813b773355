import type { ReactElement, ReactNode } from "react";
import { StyleSheet } from "react-native";
import {
  Avatar,
  Button,
  Column,
  ListRow,
  Row,
  useIsLargeText,
  type ButtonProps,
  type ListRowProps
} from "../../../components/ui";
import { useStackNavigation } from "../../../navigation/hooks";
import { radius, size, spacing } from "../../../styles/theme";
import type { UserSummary } from "../queries";

interface PersonRowProps extends Omit<ListRowProps, "title" | "leading"> {
  person: UserSummary;
  /** Buttons beside the row. `trailing` is part of the row, and cannot hold one. */
  action?: ReactNode;
}

/** Opens the person's profile unless `onPress` is given. */
export function PersonRow({ person, action, ...rowProps }: PersonRowProps): ReactElement {
  const navigation = useStackNavigation();
  const isStacked = useIsLargeText();
  return (
    <Column style={!isStacked && styles.inlineFrame}>
      <Column isFlexible={!isStacked}>
        <ListRow
          title={person.name}
          subtitle={person.headline}
          leading={<Avatar name={person.name} url={person.avatarUrl} size={48} />}
          trailing={action ? null : undefined}
          onPress={() => navigation.push("PersonProfile", { userId: person.id })}
          {...rowProps}
        />
      </Column>
      {action ? (
        <Row gap="xs" style={isStacked ? styles.stackedAction : styles.action}>
          {action}
        </Row>
      ) : null}
    </Column>
  );
}

/** A write that fits beside a row. */
export function RowButton(props: ButtonProps): ReactElement {
  return <Button requiresConnection style={styles.button} {...props} />;
}

const styles = StyleSheet.create({
  inlineFrame: { flexDirection: "row", alignItems: "center" },
  action: { marginLeft: -spacing.lg, paddingRight: spacing.lg, maxWidth: "50%" },
  stackedAction: {
    justifyContent: "flex-end",
    paddingHorizontal: spacing.lg,
    paddingBottom: spacing.md
  },
  button: { minHeight: size.touchTarget, borderRadius: radius.full, flexShrink: 1 }
});
