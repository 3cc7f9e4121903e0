import { View } from 'react-native';
import { Gesture, GestureDetector, GestureHandlerRootView } from 'react-native-gesture-handler';
import { HOLD_MS, type HoldAreaProps } from './hold';

/** A sweaty thumb slides. */
const SLIDE_PX = 60;

export function HoldArea({ onBegin, onHeld, onLetGo, children }: HoldAreaProps) {
  const hold = Gesture.LongPress()
    .minDuration(HOLD_MS)
    .maxDistance(SLIDE_PX)
    .shouldCancelWhenOutside(false)
    .runOnJS(true)
    .withTestId('hold')
    .onBegin(onBegin)
    .onStart(onHeld)
    .onFinalize((_event, wasHeld) => wasHeld || onLetGo());
  return (
    <GestureHandlerRootView style={{ flex: 0 }}>
      <GestureDetector gesture={hold}>
        <View collapsable={false}>{children}</View>
      </GestureDetector>
    </GestureHandlerRootView>
  );
}
