import { useEffect, type ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";
import Animated, {
  clamp,
  useAnimatedStyle,
  useSharedValue,
  withTiming
} from "react-native-reanimated";
import { scheduleOnRN } from "react-native-worklets";
import { RemoteImage } from "../../../components/ui";

const MAX_SCALE = 5;
const DOUBLE_TAP_SCALE = 2.5;

interface ZoomableImageProps {
  url: string;
  label: string;
  size: { width: number; height: number };
  /** While false, dragging is left to the surrounding pager. */
  isZoomed: boolean;
  onZoomChange(isZoomed: boolean): void;
}

/** Limits an offset so that the scaled image still covers its frame. */
function clampOffset(offset: number, frameLength: number, scale: number): number {
  "worklet";
  const maxOffset = (frameLength * (scale - 1)) / 2;
  return clamp(offset, -maxOffset, maxOffset);
}

export function ZoomableImage({
  url,
  label,
  size: { width, height },
  isZoomed,
  onZoomChange
}: ZoomableImageProps): ReactElement {
  const scale = useSharedValue(1);
  const offsetX = useSharedValue(0);
  const offsetY = useSharedValue(0);

  useEffect(() => {
    if (!isZoomed) scale.set(withTiming(1));
  }, [isZoomed, scale]);

  const pinch = Gesture.Pinch()
    .onChange(event => scale.set(clamp(scale.get() * event.scaleChange, 1, MAX_SCALE)))
    .onEnd(() => scheduleOnRN(onZoomChange, scale.get() > 1));
  const pan = Gesture.Pan()
    .enabled(isZoomed)
    .onChange(event => {
      offsetX.set(clampOffset(offsetX.get() + event.changeX, width, scale.get()));
      offsetY.set(clampOffset(offsetY.get() + event.changeY, height, scale.get()));
    });
  const doubleTap = Gesture.Tap()
    .numberOfTaps(2)
    .onEnd(event => {
      if (!isZoomed) {
        // The tapped point stays under the finger.
        offsetX.set((width / 2 - event.x) * (DOUBLE_TAP_SCALE - 1));
        offsetY.set((height / 2 - event.y) * (DOUBLE_TAP_SCALE - 1));
        scale.set(withTiming(DOUBLE_TAP_SCALE));
      }
      scheduleOnRN(onZoomChange, !isZoomed);
    });

  const animatedStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: clampOffset(offsetX.get(), width, scale.get()) },
      { translateY: clampOffset(offsetY.get(), height, scale.get()) },
      { scale: scale.get() }
    ]
  }));

  return (
    <GestureDetector gesture={Gesture.Simultaneous(pinch, pan, doubleTap)}>
      <View collapsable={false} style={styles.frame}>
        <Animated.View style={[styles.image, animatedStyle]}>
          <RemoteImage
            url={url}
            accessible
            accessibilityLabel={label}
            contentFit="contain"
            allowDownscaling={false}
            style={styles.image}
          />
        </Animated.View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({ frame: { flex: 1, overflow: "hidden" }, image: { flex: 1 } });
