import { type NavigatorScreenParams, useNavigation } from '@react-navigation/native';
import type {
  NativeStackNavigationProp,
  NativeStackScreenProps,
} from '@react-navigation/native-stack';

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
  Timeline: { matchId: string };
  /** Without eventId, adds an event. */
  EventEditor: { matchId: string; eventId?: string };
  Summary: { matchId: string };
  PlayerCard: { playerId: string };
  ImportSquad: undefined;
};

export type ScreenProps<Name extends keyof StackParams> = NativeStackScreenProps<StackParams, Name>;

/** An overlay is outside the stack, and has only the actions that every navigator shares. */
export function useAppNavigation() {
  return useNavigation<Pick<NativeStackNavigationProp<StackParams>, 'navigate' | 'dispatch'>>();
}
