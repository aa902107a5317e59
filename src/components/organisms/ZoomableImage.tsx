import ZoomIn from 'lucide-react-native/icons/zoom-in';
import ZoomOut from 'lucide-react-native/icons/zoom-out';
import { useRef, useState } from 'react';
import { Image, StyleSheet, View, type GestureResponderEvent } from 'react-native';
import { colors, spacing } from '../../theme';
import { clampNumber } from '../../utils/numbers';
import { IconButton } from '../atoms/IconButton';
import { Row } from '../atoms/Layout';

const MAX_SCALE = 6;
const BUTTON_ZOOM_FACTOR = 1.6;

/** The centre of the touches, and the distance between the first two. */
function measureTouches({ nativeEvent }: GestureResponderEvent) {
  const [first = nativeEvent, second = first] = nativeEvent.touches;
  return {
    touchCount: nativeEvent.touches.length,
    x: (first.pageX + second.pageX) / 2,
    y: (first.pageY + second.pageY) / 2,
    distance: Math.hypot(first.pageX - second.pageX, first.pageY - second.pageY),
  };
}

/** Fills its parent with an image that can be pinched, dragged, or zoomed with buttons. */
export function ZoomableImage({ uri, label }: { uri: string; label: string }) {
  const [{ scale, x, y }, setViewport] = useState({ scale: 1, x: 0, y: 0 });
  const [frame, setFrame] = useState({ width: 0, height: 0 });
  const previousTouches = useRef<ReturnType<typeof measureTouches>>(null);

  function moveViewport(zoomFactor: number, deltaX = 0, deltaY = 0) {
    setViewport(viewport => {
      const nextScale = clampNumber(viewport.scale * zoomFactor, 1, MAX_SCALE);
      const clampOffset = (offset: number, delta: number, length: number) => {
        const limit = (length * (nextScale - 1)) / 2;
        return clampNumber((offset * nextScale) / viewport.scale + delta, -limit, limit);
      };
      return {
        scale: nextScale,
        x: clampOffset(viewport.x, deltaX, frame.width),
        y: clampOffset(viewport.y, deltaY, frame.height),
      };
    });
  }

  function handleMove(event: GestureResponderEvent) {
    const previous = previousTouches.current;
    const current = measureTouches(event);
    previousTouches.current = current;
    if (previous?.touchCount === current.touchCount) {
      const zoomFactor = previous.distance ? current.distance / previous.distance : 1;
      moveViewport(zoomFactor, current.x - previous.x, current.y - previous.y);
    }
  }

  return (
    <View style={styles.frame}>
      <View
        style={styles.frame}
        onLayout={event => setFrame(event.nativeEvent.layout)}
        onStartShouldSetResponder={() => true}
        onResponderGrant={event => {
          previousTouches.current = measureTouches(event);
        }}
        onResponderMove={handleMove}
      >
        <Image
          source={{ uri }}
          accessible
          role="img"
          aria-label={label}
          resizeMode="contain"
          style={[styles.frame, { transform: [{ translateX: x }, { translateY: y }, { scale }] }]}
        />
      </View>
      <Row gap="lg" justify="center" style={styles.controls}>
        <IconButton
          icon={ZoomOut}
          label="Zoom out"
          tone="onDark"
          isDisabled={scale === 1}
          onPress={() => moveViewport(1 / BUTTON_ZOOM_FACTOR)}
        />
        <IconButton
          icon={ZoomIn}
          label="Zoom in"
          tone="onDark"
          isDisabled={scale === MAX_SCALE}
          onPress={() => moveViewport(BUTTON_ZOOM_FACTOR)}
        />
      </Row>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1, overflow: 'hidden', backgroundColor: colors.dark },
  controls: { padding: spacing.lg },
});
