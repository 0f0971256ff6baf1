import { isSubmitted } from '@thenabouts/domain';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { NoticeBar, PillButton, ScreenFooter } from '@/components/common';
import { space } from '@/constants/theme';
import type { Decision } from '@/hooks/moderation/useDecisionMutation';
import type { ReviewSession } from '@/hooks/moderation/useReviewSession';
import { getErrorMessage } from '@/services/api/apiError';
import { REJECTION_PRESETS } from '@/services/moderation/reasons';

import { ReasonSheet } from './ReasonSheet';

const REFUSALS = {
  reject: {
    label: 'Reject',
    message: 'The author gets your reason by e-mail, and can fix the memory and submit it again.',
  },
  deactivate: {
    label: 'Deactivate',
    message: 'It leaves the map at once. The author gets your reason by e-mail, and can fix it.',
  },
};

/** The footer of the review screen: the decisions that the status allows, or the way on. */
export function DecisionBar({
  session,
  hasReports,
}: {
  session: ReviewSession;
  hasReports: boolean;
}) {
  const { memory, conflict, activeDecision, decisionError, submitDecision } = session;
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  if (isSheetOpen && (conflict || session.isDecided)) setIsSheetOpen(false);
  const refusalKind = memory.status === 'active' ? 'deactivate' : 'reject';
  const refusal = REFUSALS[refusalKind];

  const getButtonProps = (kind: Decision['kind']) => ({
    isBusy: activeDecision === kind,
    disabled: !session.canDecide || (activeDecision !== null && activeDecision !== kind),
    style: styles.button,
  });

  function renderActions() {
    if (conflict === 'edited') {
      return <PillButton label="Review the new version" onPress={session.acceptLatest} />;
    }
    if (conflict === 'decided' || !isSubmitted(memory.status)) {
      return (
        <PillButton label="Continue" isBusy={session.isOpeningNext} onPress={session.openNext} />
      );
    }
    return (
      <>
        {decisionError && !isSheetOpen && (
          <NoticeBar tone="danger" message={getErrorMessage(decisionError)} />
        )}
        <View style={styles.buttons}>
          <PillButton
            label={refusal.label}
            variant="danger"
            onPress={() => {
              session.clearDecisionError();
              setIsSheetOpen(true);
            }}
            {...getButtonProps(refusalKind)}
          />
          {memory.status === 'pending' && (
            <PillButton
              label="Activate"
              icon="checkmark"
              onPress={() => submitDecision({ kind: 'activate' })}
              {...getButtonProps('activate')}
            />
          )}
          {memory.status === 'active' && (hasReports || activeDecision === 'dismissReports') && (
            <PillButton
              label="Dismiss reports"
              variant="secondary"
              onPress={() => submitDecision({ kind: 'dismissReports' })}
              {...getButtonProps('dismissReports')}
            />
          )}
        </View>
      </>
    );
  }

  return (
    <>
      <ScreenFooter>{renderActions()}</ScreenFooter>
      <ReasonSheet
        isVisible={isSheetOpen}
        title={`${refusal.label} this memory`}
        message={refusal.message}
        presets={REJECTION_PRESETS}
        submitLabel={`${refusal.label} memory`}
        isDestructive
        isBusy={activeDecision !== null}
        error={decisionError}
        onSubmit={(reason) => submitDecision({ kind: refusalKind, reason })}
        onClose={() => setIsSheetOpen(false)}
      />
    </>
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  button: { flexGrow: 1, paddingHorizontal: space.md },
});
