// Route names and their parameters. Screens and components may import this file.
import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import type { CompositeScreenProps, NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

export type TabParamList = {
  Dashboard: undefined;
  Map: undefined;
  Labels: undefined;
  Family: undefined;
  Settings: undefined;
};

export type StackParamList = {
  SignIn: { email: string } | undefined;
  SignUp: { email: string };
  PasswordReset: { email: string };
  Tabs: NavigatorScreenParams<TabParamList> | undefined;
  VisitDetail: { visitId: string };
  VisitEditor: { visitId: string } | undefined;
  JournalEntryEditor: { visitId: string; entryId?: string };
  FollowUps: undefined;
  VisitsWithoutLocation: undefined;
  VisitLocation: { visitId: string };
  LabelEditor: { labelId: string } | undefined;
  CreateFamily: undefined;
  JoinFamily: undefined;
  Account: undefined;
  ChangeName: undefined;
  ChangePassword: undefined;
  DeleteAccount: undefined;
  RecentlyDeleted: undefined;
  Rejections: { subjectId?: string } | undefined;
  Privacy: undefined;
};

export type StackScreenProps<Name extends keyof StackParamList> = NativeStackScreenProps<
  StackParamList,
  Name
>;

export type TabScreenProps<Name extends keyof TabParamList> = CompositeScreenProps<
  BottomTabScreenProps<TabParamList, Name>,
  StackScreenProps<'Tabs'>
>;

/** The type argument of `useNavigation` in components. */
export type StackNavigation = StackScreenProps<keyof StackParamList>['navigation'];
