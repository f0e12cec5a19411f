import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

export type AuthRoutes = {
  Welcome: undefined;
  SignIn: undefined;
  CreateAccount: { email: string };
  ResetPassword: { email: string };
};

export type TabRoutes = Record<
  'Programs' | 'Log' | 'Drills' | 'Season' | 'Skaters' | 'Invitations' | 'Account',
  undefined
>;

/** The record that a score sheet is opened from. A skater has at most one competition result in progress. */
export type ScoreSource =
  { type: 'runThroughs' | 'programs' | 'scores'; id: string } | { type: 'competition' };

export type AppRoutes = {
  ProfileSetup: undefined;
  Home: NavigatorScreenParams<TabRoutes> | undefined;
  ProgramEditor: { programId?: string };
  /** `sourceId` is a program's id for a new run-through, or the id of the run-through to edit. */
  RunThroughEditor: { sourceId: string };
  UnsentChanges: undefined;
  EditProfile: undefined;
  BlockedCoaches: undefined;
  Privacy: undefined;
  ExportData: undefined;
  DeleteAccount: undefined;

  // These serve the owner of the log and, while the link is active, a coach.
  Skater: { skaterId: string };
  ProgramDetail: { skaterId: string; id: string };
  RunThroughDetail: { skaterId: string; id: string };
  DrillSetup: { skaterId: string; code?: string };
  Drill: { skaterId: string; id: string; code: string; plannedTries: number };
  DrillDetail: { skaterId: string; id: string };
  CompetitionSetup: { skaterId: string };
  ScoreSheet: { skaterId: string; source: ScoreSource };
  ScoreDetail: { skaterId: string; id: string };
  ElementDetail: { skaterId: string; season: string; elementKey: string };
};

export type AuthScreenProps<Name extends keyof AuthRoutes> = NativeStackScreenProps<AuthRoutes, Name>;
export type ScreenProps<Name extends keyof AppRoutes> = NativeStackScreenProps<AppRoutes, Name>;
