import { NoticeBar } from '@/components/common';
import type { Draft } from '@/models/draft';

/** The moderator's reason, which the server keeps until the memory is submitted again. */
export function RejectionNotice({ draft }: { draft: Draft }) {
  const reason = draft.serverCopy?.rejectReason;
  if (!reason) return null;
  return (
    <NoticeBar
      tone="danger"
      icon="chatbubble-ellipses"
      title="Why it was rejected"
      message={reason}
      testID="reject-reason"
    />
  );
}
