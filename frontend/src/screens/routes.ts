import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

import type { DistinctRun } from '../domain/deduplication';
import type { DistanceKey } from '../domain/records';

export type TabParamList = {
  Home: undefined;
  Plan: undefined;
  WhatIf: undefined;
  Settings: undefined;
};

export type StackParamList = {
  Welcome: undefined;
  Onboarding: undefined;
  Reveal: undefined;
  /** `reason` is the action that needs an account. */
  SignIn: { reason: 'export' } | undefined;
  Tabs: NavigatorScreenParams<TabParamList> | undefined;
  BaselinePicker: undefined;
  /** `run` is the manual run to edit; without it the form adds one. */
  RunForm: { run: DistinctRun } | undefined;
  ImportedRun: { run: DistinctRun };
  Paywall: undefined;
  Legal: { page: 'terms' | 'privacy' };
  Explanation: { distance: DistanceKey };
  Progress: undefined;
  WeekDetail: { week: number };
};

export type ScreenProps<Name extends keyof StackParamList> = NativeStackScreenProps<
  StackParamList,
  Name
>;

declare global {
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- types useNavigation()
    interface RootParamList extends StackParamList {}
  }
}
