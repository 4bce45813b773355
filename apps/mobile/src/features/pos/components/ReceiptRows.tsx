import type { ReactElement } from "react";
import { Column, Row, Text, ValueRow } from "../../../components/ui";
import type { ReceiptRow } from "../receipt";

export function ReceiptRows({ rows }: { rows: ReceiptRow[] }): ReactElement {
  return (
    <Column gap="sm">
      {rows.map((row, index) =>
        row.detail ? (
          <Row key={index} gap="lg">
            <Column isFlexible>
              <Text variant="rowTitle">{row.label}</Text>
              <Text variant="secondary">{row.detail}</Text>
            </Column>
            <Text>{row.value}</Text>
          </Row>
        ) : (
          <ValueRow key={index} {...row} />
        )
      )}
    </Column>
  );
}
