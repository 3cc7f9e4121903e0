import { Stack } from 'expo-router';

/** Each page draws its own header. */
export function GroupStack() {
  return <Stack screenOptions={{ headerShown: false }} />;
}
