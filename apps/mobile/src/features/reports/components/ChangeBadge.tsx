import Big from "big.js";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { StatusBadge } from "../../../components/ui";
import { useWorkspace } from "../../business/workspace";
import type { Figure } from "../queries";

/** The change against the previous period. A percentage of zero or of a loss would mislead. */
export function ChangeBadge({
  figure,
  isRiseGood
}: {
  figure: Figure;
  isRiseGood: boolean;
}): ReactElement | null {
  const { t } = useTranslation();
  const { formatPercent } = useWorkspace();
  const previousAmount = new Big(figure.previousAmount ?? 0);
  if (previousAmount.lte(0)) return null;
  const change = new Big(figure.amount).div(previousAmount).minus(1).round(2);
  if (change.eq(0)) return null;
  const isRise = change.gt(0);
  const percentage = formatPercent(change.abs());
  return (
    <View
      accessible
      role="img"
      aria-label={t(isRise ? "reports.rise" : "reports.fall", { percentage })}
    >
      <StatusBadge
        label={percentage}
        icon={isRise ? "arrow-up" : "arrow-down"}
        tone={isRise === isRiseGood ? "green" : "amber"}
      />
    </View>
  );
}
