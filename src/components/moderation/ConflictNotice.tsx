import type { MemoryStatus } from '@thenabouts/domain';
import { useEffect } from 'react';

import { NoticeBar } from '@/components/common';
import { useRuntime } from '@/contexts/RuntimeContext';
import type { ReviewConflict } from '@/services/moderation/reviewFlow';

function describeConflict(conflict: ReviewConflict, status: MemoryStatus) {
  if (conflict === 'edited') {
    return {
      title: 'The author edited this memory',
      message: 'Nothing was decided. This is the new version: look at it again before you decide.',
    };
  }
  return {
    title: 'Already decided',
    message: `A moderator ${status === 'active' ? 'activated' : 'rejected'} this memory in the meantime. The history shows who.`,
  };
}

export function ConflictNotice({
  conflict,
  status,
}: {
  conflict: ReviewConflict;
  status: MemoryStatus;
}) {
  const { haptics, screenReader } = useRuntime().services;
  const { title, message } = describeConflict(conflict, status);
  useEffect(() => {
    haptics.playFeedback('warning');
    screenReader.announceText(title);
  }, [haptics, screenReader, title]);
  return <NoticeBar tone="warning" title={title} message={message} testID="review-conflict" />;
}
