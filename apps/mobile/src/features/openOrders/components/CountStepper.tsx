import type { ReactElement } from "react";
import { Row, Text } from "../../../components/ui";
import { QuantityStepper } from "../../pos/components/QuantityStepper";

interface CountStepperProps {
  label: string;
  value: number;
  min?: number;
  max: number;
  onChange(value: number): void;
}

export function CountStepper({
  label,
  value,
  min = 1,
  max,
  onChange
}: CountStepperProps): ReactElement {
  return (
    <QuantityStepper
      productName={label}
      quantity={String(value)}
      onStep={delta => onChange(Math.min(max, Math.max(min, value + delta)))}
    />
  );
}

export function CountField(props: CountStepperProps): ReactElement {
  return (
    <Row justify="space-between" gap="sm">
      <Text variant="rowTitle" style={{ flex: 1 }}>
        {props.label}
      </Text>
      <CountStepper {...props} />
    </Row>
  );
}
