import { type NavigatorScreenParams, useNavigation } from '@react-navigation/native';
import type {
  NativeStackNavigationProp,
  NativeStackScreenProps,
} from '@react-navigation/native-stack';

import type { LocalDate } from '../domain/dates/localDate';
import type { IntakeKind } from '../domain/intake/intakeLog';
import type { MetricKey } from '../domain/metrics/metricStatistics';

export type TabRoutes = Record<'Dashboard' | 'Insights' | 'Coach' | 'Settings', undefined>;

export type StackRoutes = {
  Onboarding: undefined;
  Tabs: NavigatorScreenParams<TabRoutes> | undefined;
  ScoreDetail: { date: LocalDate };
  SleepDetail: { date: LocalDate };
  MetricDetail: { metric: MetricKey };
  BioAge: undefined;
  IntakeLog: { kind: IntakeKind };
  IntakeAmount: { kind: IntakeKind };
  Breathing: undefined;
  CoachData: undefined;
  WeeklySchedule: undefined;
  HealthAccess: undefined;
  Privacy: undefined;
};

export type ScreenProps<Route extends keyof StackRoutes> = NativeStackScreenProps<
  StackRoutes,
  Route
>;

export function useAppNavigation() {
  return useNavigation<NativeStackNavigationProp<StackRoutes>>();
}
