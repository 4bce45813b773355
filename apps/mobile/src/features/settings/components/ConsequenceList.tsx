import type { ReactElement } from "react";
import { Card, Column, IconTile, Row, Text, type IconName } from "../../../components/ui";

/** What an irreversible step will do, shown before its confirmation. */
export function ConsequenceList({
  items
}: {
  items: { icon: IconName; text: string }[];
}): ReactElement {
  return (
    <Card>
      {items.map(({ icon, text }) => (
        <Row key={text} gap="md">
          <IconTile icon={icon} tone="amber" />
          <Column isFlexible>
            <Text>{text}</Text>
          </Column>
        </Row>
      ))}
    </Card>
  );
}
