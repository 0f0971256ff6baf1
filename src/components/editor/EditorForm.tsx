import { useEffect, useRef } from 'react';
import type { ScrollView } from 'react-native';

import { ScreenContent } from '@/components/common';
import type { AuthorName } from '@/hooks/editor/useAuthorName';
import { useSyncFailure } from '@/hooks/editor/useDraftState';
import { useEditorActions } from '@/hooks/editor/useEditorActions';
import type { Draft } from '@/models/draft';
import { isBlankDraft, isSubmittedDraft } from '@/services/drafts/draftContent';
import { getSyncState } from '@/services/drafts/draftStatus';

import { DeleteMemoryRow } from './DeleteMemoryRow';
import { EditorNotices } from './EditorNotices';
import { MediaSection } from './MediaSection';
import { SaveChangesFooter } from './SaveChangesFooter';
import { SpotPicker } from './SpotPicker';
import { StoryFields } from './StoryFields';
import { SubmitSection } from './SubmitSection';
import { SyncStatusLine } from './SyncStatus';

export function EditorForm({ draft, authorName }: { draft: Draft; authorName: AuthorName }) {
  const actions = useEditorActions(draft, authorName);
  const syncFailure = useSyncFailure(draft.id);
  const scrollView = useRef<ScrollView>(null);
  const syncState = getSyncState(draft, syncFailure);
  const isSubmitted = isSubmittedDraft(draft);

  const hasBlockingNotice = syncState === 'awaitingChoice' || syncFailure?.isTransient === false;
  useEffect(() => {
    if (hasBlockingNotice) scrollView.current?.scrollTo({ y: 0 });
  }, [hasBlockingNotice]);

  return (
    <>
      <SyncStatusLine draft={draft} />
      <ScreenContent ref={scrollView} keyboardDismissMode="interactive">
        <EditorNotices draft={draft} />
        <StoryFields draft={draft} />
        <MediaSection draft={draft} />
        <SpotPicker draftId={draft.id} spot={draft.fields.spot} />
        <SubmitSection actions={actions} authorName={authorName} isSubmitted={isSubmitted} />
        {!isBlankDraft(draft) && <DeleteMemoryRow memoryId={draft.id} />}
      </ScreenContent>
      {isSubmitted && <SaveChangesFooter draft={draft} actions={actions} />}
    </>
  );
}
