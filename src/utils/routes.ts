import type {NavigatorScreenParams} from '@react-navigation/native';
import type {NativeStackScreenProps} from '@react-navigation/native-stack';
import type {CvEntryKind} from '../domain/cv/types';
import type {PaywallReason} from '../domain/plan/access';
import type {ReferenceType} from '../domain/progress/practice';

export type LibraryStackParams = {
  Library: undefined;
  Move: {moveId: string};
};

export type RoutinesStackParams = {Routines: undefined};
export type StudioStackParams = {ReferencePicker: undefined};
export type ProgressStackParams = {Progress: undefined};
export type ProfileStackParams = {Profile: undefined};

export type TabParams = {
  LibraryTab: NavigatorScreenParams<LibraryStackParams> | undefined;
  RoutinesTab: NavigatorScreenParams<RoutinesStackParams> | undefined;
  StudioTab: NavigatorScreenParams<StudioStackParams> | undefined;
  ProgressTab: NavigatorScreenParams<ProgressStackParams> | undefined;
  ProfileTab: NavigatorScreenParams<ProfileStackParams> | undefined;
};

/** Screens that cover the tab bar. */
export type RootStackParams = {
  Tabs: NavigatorScreenParams<TabParams> | undefined;
  /** With `draftId`, the new video replaces that draft's source. */
  Film: {draftId?: string} | undefined;
  ImportClips: {draftId?: string; location?: 'photos' | 'files'} | undefined;
  PasteLink: {draftId?: string} | undefined;
  /** The id of a draft, or of a saved move to edit. */
  MoveEditor: {moveId: string};
  CountEditor: {
    ownerType: 'moveDraft' | 'move' | 'routine';
    ownerId: string;
    positionMs?: number;
  };
  Timeline: {routineId: string};
  Workbook: {routineId: string; positionMs?: number};
  Handout: {routineId: string};
  Studio: {
    refType: ReferenceType;
    refId: string;
    positionMs?: number;
    loop?: {startMs: number; endMs: number};
  };
  SpeakerDelay: undefined;
  SetEditor: {setId: string} | undefined;
  PracticeSummary: {practiceId: string};
  TrophyEditor: {trophyId: string} | undefined;
  Insights: undefined;
  CvEntryEditor: {kind: CvEntryKind; entryId?: string};
  CvExport: undefined;
  Settings: undefined;
  PackageImport: {uri: string} | undefined;
  PackageExport: {refType: ReferenceType; refId: string};
  Paywall: {reason: PaywallReason} | undefined;
};

export type RouteParams = RootStackParams &
  LibraryStackParams &
  RoutinesStackParams &
  StudioStackParams &
  ProgressStackParams &
  ProfileStackParams;

export type ScreenProps<Name extends keyof RouteParams> = Pick<
  NativeStackScreenProps<RouteParams, Name>,
  'route'
>;
