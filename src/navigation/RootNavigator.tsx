// The root stack: the sign-in screens, or the tabs and every screen above them.
import { NavigationContainer } from '@react-navigation/native';
import {
  createNativeStackNavigator,
  type NativeStackNavigationOptions,
} from '@react-navigation/native-stack';
import { type ReactElement, useState } from 'react';

import { SnapshotPrompt } from '@/components/family/SnapshotPrompt';
import { useDeviceState } from '@/hooks/useDevice';
import { PasswordResetScreen } from '@/screens/auth/PasswordResetScreen';
import { SignInScreen } from '@/screens/auth/SignInScreen';
import { SignUpScreen } from '@/screens/auth/SignUpScreen';
import { CreateFamilyScreen } from '@/screens/family/CreateFamilyScreen';
import { JoinFamilyScreen } from '@/screens/family/JoinFamilyScreen';
import { JournalEntryEditorScreen } from '@/screens/journal/JournalEntryEditorScreen';
import { LabelEditorScreen } from '@/screens/labels/LabelEditorScreen';
import { VisitLocationScreen } from '@/screens/map/VisitLocationScreen';
import { VisitsWithoutLocationScreen } from '@/screens/map/VisitsWithoutLocationScreen';
import { FollowUpsScreen } from '@/screens/reminders/FollowUpsScreen';
import { AccountScreen } from '@/screens/settings/AccountScreen';
import { ChangeNameScreen } from '@/screens/settings/ChangeNameScreen';
import { ChangePasswordScreen } from '@/screens/settings/ChangePasswordScreen';
import { DeleteAccountScreen } from '@/screens/settings/DeleteAccountScreen';
import { PrivacyScreen } from '@/screens/settings/PrivacyScreen';
import { RecentlyDeletedScreen } from '@/screens/settings/RecentlyDeletedScreen';
import { RejectionsScreen } from '@/screens/settings/RejectionsScreen';
import { VisitDetailScreen } from '@/screens/visits/VisitDetailScreen';
import { VisitEditorScreen } from '@/screens/visits/VisitEditorScreen';
import { navigationThemes } from '@/ui/navigationThemes';
import { useAppTheme } from '@/ui/theme';

import { navigationRef } from './navigationRef';
import { NotificationTapHandler } from './NotificationTapHandler';
import type { StackParamList } from './routes';
import { TabNavigator } from './TabNavigator';

const Stack = createNativeStackNavigator<StackParamList>();

// On iOS a native modal would cover Paper's dialogs and snackbars, so editors are cards.
const EDITOR_OPTIONS: NativeStackNavigationOptions = {
  presentation: 'card',
  animation: 'slide_from_bottom',
  animationDuration: 300,
  // From iOS 26 a swipe anywhere goes back by default, which competes with panning an editor's map.
  fullScreenGestureEnabled: false,
};

function SignedOutStack(): ReactElement {
  return (
    <Stack.Navigator screenOptions={{ headerShown: false }}>
      <Stack.Screen name="SignIn" component={SignInScreen} />
      <Stack.Screen name="SignUp" component={SignUpScreen} />
      <Stack.Screen name="PasswordReset" component={PasswordResetScreen} />
    </Stack.Navigator>
  );
}

function SignedInStack(): ReactElement {
  return (
    <Stack.Navigator screenOptions={{ headerShown: false }}>
      <Stack.Screen name="Tabs" component={TabNavigator} />
      <Stack.Screen name="VisitDetail" component={VisitDetailScreen} />
      <Stack.Screen name="FollowUps" component={FollowUpsScreen} />
      <Stack.Screen name="VisitsWithoutLocation" component={VisitsWithoutLocationScreen} />
      <Stack.Screen name="Account" component={AccountScreen} />
      <Stack.Screen name="DeleteAccount" component={DeleteAccountScreen} />
      <Stack.Screen name="RecentlyDeleted" component={RecentlyDeletedScreen} />
      <Stack.Screen name="Rejections" component={RejectionsScreen} />
      <Stack.Screen name="Privacy" component={PrivacyScreen} />
      <Stack.Group screenOptions={EDITOR_OPTIONS}>
        <Stack.Screen name="VisitEditor" component={VisitEditorScreen} />
        <Stack.Screen name="JournalEntryEditor" component={JournalEntryEditorScreen} />
        <Stack.Screen name="VisitLocation" component={VisitLocationScreen} />
        <Stack.Screen name="LabelEditor" component={LabelEditorScreen} />
        <Stack.Screen name="CreateFamily" component={CreateFamilyScreen} />
        <Stack.Screen name="JoinFamily" component={JoinFamilyScreen} />
        <Stack.Screen name="ChangeName" component={ChangeNameScreen} />
        <Stack.Screen name="ChangePassword" component={ChangePasswordScreen} />
      </Stack.Group>
    </Stack.Navigator>
  );
}

export function RootNavigator(): ReactElement {
  const { dark } = useAppTheme();
  const isSignedIn = useDeviceState((state) => state.session !== null);
  const [isReady, setIsReady] = useState(false);

  return (
    <NavigationContainer
      ref={navigationRef}
      theme={navigationThemes[dark ? 'dark' : 'light']}
      onReady={() => setIsReady(true)}
    >
      {isSignedIn ? <SignedInStack /> : <SignedOutStack />}
      {isSignedIn && <SnapshotPrompt />}
      {isSignedIn && isReady && <NotificationTapHandler />}
    </NavigationContainer>
  );
}
