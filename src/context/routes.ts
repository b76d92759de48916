import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

export type TabParams = {
  Matches: undefined;
  Squad: undefined;
  Stats: undefined;
  Settings: undefined;
};

export type StackParams = {
  Home: NavigatorScreenParams<TabParams> | undefined;
  /** matchId edits that match; previousMatchId proposes the match that follows it. */
  MatchSetup: { matchId?: string; previousMatchId?: string };
  LiveMatch: { matchId: string };
  /** isReview shows only the events that need a look. */
  Timeline: { matchId: string; isReview?: boolean };
  /** Without eventId, adds an event. */
  EventEditor: { matchId: string; eventId?: string };
  Summary: { matchId: string };
  PlayerCard: { playerId: string };
  ImportSquad: undefined;
  Rotation: { matchId: string };
  Shootout: { matchId: string };
  /** A match, the current team's matches of a date, or one player's playing time. */
  Share: { matchId: string } | { date: string } | { playerId: string };
  NewSeason: undefined;
};

export type ScreenProps<Name extends keyof StackParams> = NativeStackScreenProps<StackParams, Name>;
