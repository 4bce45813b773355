import { scaleLinear } from "d3-scale";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Pressable, StyleSheet, View } from "react-native";
import Svg, { Line, Rect } from "react-native-svg";
import { spacing } from "../../styles/theme";
import { useTheme } from "../../styles/ThemeProvider";
import { IconButton } from "./IconButton";
import { Column, Row } from "./Layout";
import { Text } from "./Text";

const PLOT_HEIGHT = 132;
const AXIS_WIDTH = 44;
const LABEL_WIDTH = 56;
const LABEL_HEIGHT = 16;
const MAX_BAR_WIDTH = 32;
const MAX_LABEL_COUNT = 7;

export interface Bar {
  value: number;
  axisLabel: string;
  /** Names the bar and its value for screen readers. */
  description: string;
}

interface BarChartProps {
  bars: Bar[];
  selectedIndex: number | null;
  onSelect(index: number): void;
  formatTick(value: number): string;
}

function BarPlot({ bars, selectedIndex, onSelect, formatTick }: BarChartProps): ReactElement {
  const { colors } = useTheme();
  const [plotWidth, setPlotWidth] = useState(0);
  const values = bars.map(bar => bar.value);
  const scaleY = scaleLinear(
    [Math.min(0, ...values), Math.max(0, ...values)],
    [PLOT_HEIGHT - 1, 1]
  ).nice(3);
  const ticks = scaleY.ticks(3);
  const step = plotWidth / bars.length;
  const barWidth = Math.min(step * 0.68, MAX_BAR_WIDTH);
  const labelInterval = bars.length > MAX_LABEL_COUNT ? Math.ceil(bars.length / 4) : 1;

  return (
    <View style={styles.chart}>
      {ticks.map(tick => (
        <Text
          key={tick}
          aria-hidden
          variant="tabLabel"
          color="textSecondary"
          allowFontScaling={false}
          style={[styles.tick, { top: scaleY(tick) - LABEL_HEIGHT / 2 }]}
        >
          {formatTick(tick)}
        </Text>
      ))}
      <View style={styles.plot} onLayout={event => setPlotWidth(event.nativeEvent.layout.width)}>
        <Svg width={plotWidth} height={PLOT_HEIGHT}>
          {ticks.map(tick => (
            <Line
              key={tick}
              x2={plotWidth}
              y1={scaleY(tick)}
              y2={scaleY(tick)}
              stroke={colors.separator}
            />
          ))}
          {values.map((value, index) => (
            <Rect
              key={index}
              x={step * (index + 0.5) - barWidth / 2}
              y={scaleY(Math.max(0, value))}
              width={barWidth}
              height={Math.abs(scaleY(value) - scaleY(0))}
              rx={barWidth / 4}
              fill={value < 0 ? colors.danger : colors.primary}
              opacity={index === (selectedIndex ?? bars.length - 1) ? 1 : 0.45}
            />
          ))}
        </Svg>
        <View role="radiogroup" style={styles.targets}>
          {bars.map((bar, index) => (
            <Pressable
              key={index}
              role="radio"
              aria-label={bar.description}
              aria-checked={index === selectedIndex}
              onPress={() => onSelect(index)}
              style={styles.target}
            >
              {index % labelInterval === Math.floor(labelInterval / 2) && (
                <Text
                  variant="tabLabel"
                  color="textSecondary"
                  align="center"
                  allowFontScaling={false}
                  style={[styles.label, { left: (step - LABEL_WIDTH) / 2 }]}
                >
                  {bar.axisLabel}
                </Text>
              )}
            </Pressable>
          ))}
        </View>
      </View>
    </View>
  );
}

/** Moves the selection by one bar, where the bars are too narrow to be touch targets. */
function BarStepper({ bars, selectedIndex, onSelect }: BarChartProps): ReactElement {
  const { t } = useTranslation();
  const currentIndex = selectedIndex ?? bars.length - 1;
  const moveSelection = (offset: number): void =>
    onSelect((currentIndex + offset + bars.length) % bars.length);
  return (
    <Row>
      <IconButton
        icon="chevron-left"
        label={t("common.previousBar")}
        onPress={() => moveSelection(-1)}
      />
      <Column isFlexible>
        <Text variant="label" align="center" aria-live="polite">
          {bars[currentIndex]?.description}
        </Text>
      </Column>
      <IconButton
        icon="chevron-right"
        label={t("common.nextBar")}
        onPress={() => moveSelection(1)}
      />
    </Row>
  );
}

export function BarChart(props: BarChartProps): ReactElement {
  return (
    <Column>
      <BarPlot {...props} />
      {props.bars.length > MAX_LABEL_COUNT && <BarStepper {...props} />}
    </Column>
  );
}

const styles = StyleSheet.create({
  chart: { height: PLOT_HEIGHT + spacing.sm + LABEL_HEIGHT, marginTop: spacing.xs },
  tick: { position: "absolute" },
  plot: { flex: 1, marginLeft: AXIS_WIDTH },
  targets: { position: "absolute", inset: 0, flexDirection: "row" },
  target: { flex: 1 },
  label: { position: "absolute", bottom: 0, width: LABEL_WIDTH, pointerEvents: "none" }
});
