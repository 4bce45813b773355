import type { ReactElement } from "react";
import { Column, Row, Sparkline, Text, useIsLargeText } from "../../../components/ui";
import { useWorkspace } from "../../business/workspace";

const MAX_AMOUNT_LENGTH_BESIDE_CHART = 9;

interface SalesHeadlineProps {
  label: string;
  amount: string;
  chartLabel: string;
  chartValues: number[];
}

/** The chart is left out when it is empty, or when the amount needs its width. */
export function SalesHeadline({
  label,
  amount,
  chartLabel,
  chartValues
}: SalesHeadlineProps): ReactElement {
  const amountText = useWorkspace().formatMoney(amount);
  const hasRoom = !useIsLargeText() && amountText.length <= MAX_AMOUNT_LENGTH_BESIDE_CHART;
  return (
    <Row gap="sm">
      <Column isFlexible gap="xs">
        <Text variant="secondary">{label}</Text>
        <Text variant="amount">{amountText}</Text>
      </Column>
      {hasRoom && chartValues.some(value => value !== 0) && (
        <Sparkline label={chartLabel} values={chartValues} />
      )}
    </Row>
  );
}
