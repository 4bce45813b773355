import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { radius } from "../../styles/theme";
import { useTheme } from "../../styles/ThemeProvider";

export function ProgressBar({
  fraction,
  label
}: {
  fraction: number;
  label: string;
}): ReactElement {
  const { colors } = useTheme();
  const percent = Math.round(fraction * 100);
  return (
    <View
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={[styles.bar, { backgroundColor: colors.separator }]}
    >
      <View style={[styles.bar, { width: `${percent}%`, backgroundColor: colors.primary }]} />
    </View>
  );
}

const styles = StyleSheet.create({ bar: { height: 6, borderRadius: radius.full } });
