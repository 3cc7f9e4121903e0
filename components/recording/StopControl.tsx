import Square from 'lucide-react-native/icons/square';
import { useEffect, useState } from 'react';
import { View, type GestureResponderEvent } from 'react-native';
import { ZONE_COLOURS } from '@/core/zones';
import { classes } from '../ui/classes';
import { ConfirmDialog } from '../ui/dialog';
import { Growing } from '../ui/growing';
import { HOLD_MS } from '../ui/hold';
import { HoldArea } from '../ui/hold-area';
import { Text } from '../ui/text';
import { RoundControl } from './RoundControl';

const HINT_MS = 3000;
const HINTS = {
  resting: null,
  asking: null,
  holding: 'Keep holding…',
  explaining: 'Hold for a second to stop',
};

/** In a browser, a key press and a screen reader's click both count no clicks. */
const isWithoutPointer = (event: GestureResponderEvent) => 'detail' in event && event.detail === 0;

/** Stops on a long press. Those who cannot hold it, by keyboard or screen reader, are asked instead. */
export function StopControl({ onStop }: { onStop(): unknown }) {
  const [state, setState] = useState<keyof typeof HINTS>('resting');
  const ask = () => setState('asking');
  const isHolding = state === 'holding';

  useEffect(() => {
    if (state !== 'explaining') return;
    const timer = setTimeout(() => setState('resting'), HINT_MS);
    return () => clearTimeout(timer);
  }, [state]);

  function stop(): void {
    setState('resting');
    onStop();
  }

  return (
    <View>
      {/* Above the button, where the thumb does not hide it. */}
      <View
        className={classes(
          'pointer-events-none absolute bottom-full right-0 mb-6 w-[220px] gap-2 rounded-lg bg-foreground p-3',
          !HINTS[state] && 'opacity-0',
        )}
      >
        <Text aria-live="polite" variant="label" className="text-center text-background">
          {HINTS[state]}
        </Text>
        <View className="h-1.5 flex-row overflow-hidden rounded-full bg-subtle">
          <Growing
            durationMs={isHolding ? HOLD_MS : 0}
            style={{ flexGrow: isHolding ? 1 : 0, backgroundColor: ZONE_COLOURS[5].fill }}
          />
        </View>
      </View>
      <HoldArea onBegin={() => setState('holding')} onHeld={stop} onLetGo={() => setState('explaining')}>
        <RoundControl
          icon={Square}
          label="Hold to stop"
          onPress={(event) => isWithoutPointer(event) && ask()}
          onAccessibilityTap={ask}
          accessibilityActions={[{ name: 'activate' }]}
          onAccessibilityAction={ask}
        />
      </HoldArea>
      {state === 'asking' && (
        <ConfirmDialog
          title="Stop the workout?"
          action="Stop"
          cancel="Keep going"
          onConfirm={stop}
          onClose={() => setState('resting')}
        />
      )}
    </View>
  );
}
