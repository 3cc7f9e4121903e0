import { Tabs, type BottomTabBarProps } from 'expo-router/js-tabs';
import { KeyboardAvoidingView, Pressable, View } from 'react-native';
import { RecordingBar } from '../recording/RecordingBar';
import { SensorButton } from '../sensor/SensorButton';
import { Icon } from '../ui/icon';
import { Text } from '../ui/text';
import { HeaderBar } from './HeaderBar';
import { Menu } from './Menu';
import { TABS } from './tabs';
import { Wordmark } from './Wordmark';

function TabBar({ state, navigation, insets }: BottomTabBarProps) {
  return (
    <View role="navigation">
      <RecordingBar />
      <View className="border-t border-border bg-background" style={{ paddingBottom: insets.bottom }}>
        <View role="tablist" aria-label="Sections" className="w-full max-w-2xl flex-row self-center px-1">
          {TABS.map(({ name, label, icon }) => {
            const isCurrent = state.routes[state.index]?.name === name;
            const tone = isCurrent ? 'accent' : 'subtle';
            return (
              <Pressable
                key={name}
                role="tab"
                aria-selected={isCurrent}
                onPress={() => navigation.navigate(name)}
                className="h-[60px] flex-1 items-center justify-center gap-[2px] active:opacity-60"
              >
                <Icon as={icon} size={24} tone={tone} />
                {/* As in the systems' own tab bars, the labels keep their size: five have to fit. */}
                <Text tone={tone} allowFontScaling={false} className="text-[11.5px] leading-[16px]">
                  {label}
                </Text>
              </Pressable>
            );
          })}
        </View>
      </View>
    </View>
  );
}

export function TabShell() {
  return (
    <KeyboardAvoidingView behavior="padding" className="flex-1 bg-background">
      <HeaderBar left={<Menu />} right={<SensorButton />}>
        <Wordmark />
      </HeaderBar>
      <Tabs
        backBehavior="history"
        screenOptions={{ headerShown: false }}
        tabBar={(props) => <TabBar {...props} />}
      >
        {TABS.map(({ name }) => (
          <Tabs.Screen key={name} name={name} />
        ))}
      </Tabs>
    </KeyboardAvoidingView>
  );
}
