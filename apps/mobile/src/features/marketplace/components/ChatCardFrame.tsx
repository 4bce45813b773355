import type { ReactElement, ReactNode } from "react";
import { StyleSheet } from "react-native";
import { Button, Column, Row, Text, Touchable, type ButtonProps } from "../../../components/ui";
import { radius, spacing } from "../../../styles/theme";
import { useTheme } from "../../../styles/ThemeProvider";

interface ChatCardFrameProps {
  picture: ReactNode;
  title: string;
  subtitle: string;
  /** The price or total, and beside it the status. Both are absent until the record has loaded. */
  figure?: ReactNode;
  badge?: ReactNode;
  action?: ButtonProps | false;
  onOpen(): void;
}

/** The layout that listings, orders, quotations and invoices share in a chat. */
export function ChatCardFrame(props: ChatCardFrameProps): ReactElement {
  const backgroundColor = useTheme().colors.cardBackground;
  return (
    <Column gap="md" style={[styles.card, { backgroundColor }]}>
      <Touchable style={styles.summary} onPress={props.onOpen}>
        <Row gap="md">
          {props.picture}
          <Column isFlexible>
            <Text variant="rowTitle" numberOfLines={2}>
              {props.title}
            </Text>
            <Text variant="secondary">{props.subtitle}</Text>
          </Column>
        </Row>
        {props.figure && (
          <Row justify="space-between" gap="sm" style={styles.figures}>
            {props.figure}
            {props.badge}
          </Row>
        )}
      </Touchable>
      {props.action && <Button requiresConnection {...props.action} />}
    </Column>
  );
}

const styles = StyleSheet.create({
  card: { borderRadius: radius.tile - spacing.xs, padding: spacing.sm },
  summary: { gap: spacing.sm },
  figures: { flexWrap: "wrap" }
});
