// Checks that the libraries that screens use render under the native module mocks.
import { Ionicons } from '@react-native-vector-icons/ionicons';
import { FlashList } from '@shopify/flash-list';
import { render, screen } from '@testing-library/react-native';
import { LinearGradient } from 'expo-linear-gradient';
import { Text } from 'react-native';
import {
  GestureDetector,
  GestureHandlerRootView,
  usePanGesture,
} from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { PaperProvider } from 'react-native-paper';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

function SampleScreen() {
  const gesture = usePanGesture({});
  const style = useAnimatedStyle(() => ({ opacity: 1 }));
  return (
    <GestureDetector gesture={gesture}>
      <Animated.View style={style}>
        <LinearGradient colors={['black', 'white']} />
        <Ionicons name="star" />
        <FlashList data={['Marta']} renderItem={({ item }) => <Text>{item}</Text>} />
      </Animated.View>
    </GestureDetector>
  );
}

it('renders a screen that uses the mocked libraries', async () => {
  await render(
    <GestureHandlerRootView>
      <KeyboardProvider>
        <PaperProvider>
          <SampleScreen />
        </PaperProvider>
      </KeyboardProvider>
    </GestureHandlerRootView>,
  );

  expect(screen.getByText('Marta')).toBeVisible();
});
