import { scaleLinear } from "d3-scale";
import { area, line } from "d3-shape";
import type { ReactElement } from "react";
import { View } from "react-native";
import Svg, { Path } from "react-native-svg";
import { useTheme } from "../../styles/ThemeProvider";

const WIDTH = 116;
const HEIGHT = 60;
const STROKE_WIDTH = 2.5;

export function Sparkline({ values, label }: { values: number[]; label: string }): ReactElement {
  const { colors, tones } = useTheme();
  const scaleX = scaleLinear([0, values.length - 1], [STROKE_WIDTH, WIDTH - STROKE_WIDTH]);
  const scaleY = scaleLinear(
    [Math.min(0, ...values), Math.max(...values) || 1],
    [HEIGHT - STROKE_WIDTH, STROKE_WIDTH]
  );
  const points = values.map((value, index): [number, number] => [scaleX(index), scaleY(value)]);
  return (
    <View accessible role="img" aria-label={label}>
      <Svg width={WIDTH} height={HEIGHT}>
        <Path d={area().y0(HEIGHT)(points) ?? ""} fill={tones.green.tint} />
        <Path
          d={line()(points) ?? ""}
          fill="none"
          stroke={colors.primary}
          strokeWidth={STROKE_WIDTH}
          strokeLinejoin="round"
          strokeLinecap="round"
        />
      </Svg>
    </View>
  );
}
