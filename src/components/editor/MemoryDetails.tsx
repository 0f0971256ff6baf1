import { useNavigation } from '@react-navigation/native';
import { isSubmitted, type MemoryStatus } from '@thenabouts/domain';

import {
  GroupedList,
  NoticeBar,
  PillButton,
  ScreenContent,
  ScreenFooter,
  STATUS_BADGES,
} from '@/components/common';
import { HistoryCard } from '@/components/content/HistoryCard';
import { useMemoryNavigation } from '@/hooks/useMemoryNavigation';
import type { Draft } from '@/models/draft';

import { DeleteMemoryRow } from './DeleteMemoryRow';
import { OwnMemoryRow } from './OwnMemoryRow';
import { RejectionNotice } from './RejectionNotice';

const NEXT_STEPS: Record<MemoryStatus, { title: string; message: string; editLabel: string }> = {
  draft: {
    title: 'Only you can see it',
    message: 'When you have finished your changes, submit it again.',
    editLabel: 'Continue editing',
  },
  pending: {
    title: 'Waiting for a moderator',
    message: 'There’s nothing more to do. We’ll e-mail you as soon as it has been reviewed.',
    editLabel: 'Edit',
  },
  active: {
    title: 'On the map',
    message: 'Anyone can find it, and reveal it with their camera at the spot.',
    editLabel: 'Edit',
  },
  rejected: {
    title: 'What to do next',
    message: 'Change what the moderator asks for, then submit it again.',
    editLabel: 'Edit and resubmit',
  },
};

/** Where a memory stands, how it got there, and the next step for its status. */
export function MemoryDetails({ draft }: { draft: Draft }) {
  const navigation = useNavigation();
  const { showOnMap } = useMemoryNavigation();
  const memory = draft.serverCopy;
  const status = memory?.status ?? 'draft';
  const { title, message, editLabel } = NEXT_STEPS[status];
  const { tone, icon } = STATUS_BADGES[isSubmitted(status) ? status : 'draft'];

  return (
    <>
      <ScreenContent>
        <GroupedList>
          <OwnMemoryRow draft={draft} />
        </GroupedList>
        <RejectionNotice draft={draft} />
        <NoticeBar tone={tone} icon={icon} title={title} message={message} />
        {/* A new status remounts the history, which reloads it. */}
        {memory && <HistoryCard key={status} memory={memory} audience="owner" />}
        <DeleteMemoryRow memoryId={draft.id} />
      </ScreenContent>
      <ScreenFooter>
        {memory?.status === 'active' && (
          <PillButton label="Show on map" icon="map" onPress={() => showOnMap(memory)} />
        )}
        <PillButton
          label={editLabel}
          icon="pencil"
          variant={isSubmitted(status) ? 'secondary' : 'primary'}
          onPress={() => navigation.navigate('Editor', { memoryId: draft.id })}
        />
      </ScreenFooter>
    </>
  );
}
