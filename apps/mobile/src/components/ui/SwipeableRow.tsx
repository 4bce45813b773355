import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import Swipeable, { type SwipeableMethods } from "react-native-gesture-handler/ReanimatedSwipeable";
import { useIsOnline } from "../../services/appRuntime";
import { spacing } from "../../styles/theme";
import { useTheme } from "../../styles/ThemeProvider";
import type { SheetAction } from "./ActionSheet";
import { Icon } from "./Icon";
import { Text } from "./Text";
import { Touchable } from "./Touchable";

const ACTION_WIDTH = 80;

interface SwipeableRowProps {
  /** Shortcuts only: screen readers skip them, so the row's own screen must offer each one too. */
  actions: (SheetAction | false)[];
  children: ReactNode;
}

/** Reveals actions on a swipe to the left. Give it the item's key, because lists recycle rows. */
export function SwipeableRow({ actions, children }: SwipeableRowProps): ReactNode {
  const { colors, tones } = useTheme();
  const isOnline = useIsOnline();
  const availableActions = actions
    .filter(action => action !== false)
    .filter(action => isOnline || !action.requiresConnection);
  if (availableActions.length === 0) return children;

  function renderActions(swipeable: SwipeableMethods): ReactElement {
    return (
      <View aria-hidden style={styles.actions}>
        {availableActions.map(({ label, icon, tone = "green", onPress }) => (
          <Touchable
            key={label}
            style={[styles.action, { backgroundColor: tones[tone].tint }]}
            onPress={() => {
              swipeable.close();
              onPress();
            }}
          >
            <Icon name={icon} tone={tone} />
            <Text variant="badge" tone={tone} maxFontSizeMultiplier={1.3}>
              {label}
            </Text>
          </Touchable>
        ))}
      </View>
    );
  }

  return (
    <Swipeable
      overshootRight={false}
      childrenContainerStyle={{ backgroundColor: colors.background }}
      renderRightActions={(_progress, _translation, swipeable) => renderActions(swipeable)}
    >
      {children}
    </Swipeable>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: "row" },
  action: { width: ACTION_WIDTH, alignItems: "center", justifyContent: "center", gap: spacing.xs }
});
