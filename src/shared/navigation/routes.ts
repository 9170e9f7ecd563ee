import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

import type { BackupParamList } from './backupParams';
import type { DoseParamList } from './doseParams';
import type { EditorParamList } from './editorParams';
import type { HistoryParamList } from './historyParams';
import type { HomeWidgetParamList } from './homeWidgetParams';
import type { OnboardingParamList } from './onboardingParams';
import type { ReminderParamList } from './reminderParams';
import type { SettingsParamList } from './settingsParams';
import type { SupplyParamList } from './supplyParams';
import type { SyncParamList } from './syncParams';

export type TabParamList = {
  Today: undefined;
  Calendar: undefined;
  Medications: undefined;
  Settings: undefined;
};

export type RootParamList = {
  Tabs: NavigatorScreenParams<TabParamList> | undefined;
} & BackupParamList &
  DoseParamList &
  EditorParamList &
  HistoryParamList &
  HomeWidgetParamList &
  OnboardingParamList &
  ReminderParamList &
  SettingsParamList &
  SupplyParamList &
  SyncParamList;

export type ScreenProps<Name extends keyof RootParamList> = NativeStackScreenProps<
  RootParamList,
  Name
>;

type AppParamList = RootParamList;

declare global {
  namespace ReactNavigation {
    interface RootParamList extends AppParamList {}
  }
}
