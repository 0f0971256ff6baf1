import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { MemoryStatus, NearbyMemory } from '@thenabouts/domain';

export type TabParamList = {
  Map: undefined;
  MyMemories: undefined;
  ReviewQueue: undefined;
  Account: undefined;
};

export type RootStackParamList = {
  Tabs: NavigatorScreenParams<TabParamList> | undefined;
  /** After signing in, the screen gives way to `nextScreen`, or else goes back. */
  SignIn: { nextScreen?: 'Editor'; code?: string } | undefined;
  Camera: { target: NearbyMemory };
  /** Without `memoryId` the editor starts a new memory. */
  Editor: { memoryId?: string };
  /** An owner's view of one memory: status, history and next step. */
  MemoryDetail: { memoryId: string };
  /** `listedStatus` is the status in the list that opened the screen, which may be out of date. */
  Review: { memoryId: string; listedStatus?: MemoryStatus };
};

export type RootScreenProps<Name extends keyof RootStackParamList> = NativeStackScreenProps<
  RootStackParamList,
  Name
>;

declare global {
  // eslint-disable-next-line @typescript-eslint/no-namespace -- React Navigation's typing hook.
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type
    interface RootParamList extends RootStackParamList {}
  }
}
