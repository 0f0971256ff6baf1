import { LINK_EXPIRED_MESSAGE, normalizeSignInCode, SIGN_IN_CODE_LENGTH } from '@thenabouts/domain';
import { useState } from 'react';

import { NoticeBar, PillButton, TextField } from '@/components/common';
import { getErrorMessage, hasErrorCode } from '@/services/api/apiError';

interface CodeFormProps {
  initialCode: string;
  isVerifying: boolean;
  error: Error | null;
  onVerify: (code: string) => void;
}

export function CodeForm({ initialCode, isVerifying, error, onVerify }: CodeFormProps) {
  const [codeText, setCodeText] = useState(initialCode);
  const [hasSubmitted, setHasSubmitted] = useState(false);
  const code = normalizeSignInCode(codeText);
  const isComplete = code.length === SIGN_IN_CODE_LENGTH;
  const isExpired = hasErrorCode(error, 'link_expired');

  function submitForm() {
    setHasSubmitted(true);
    if (isComplete && !isVerifying) onVerify(code);
  }

  return (
    <>
      <TextField
        label="Code"
        placeholder="XXXX-XXXX-XXXX"
        autoComplete="one-time-code"
        autoCapitalize="characters"
        autoCorrect={false}
        enterKeyHint="go"
        value={codeText}
        hint="Reading the e-mail on another device? Type or paste its code."
        errorMessage={
          hasSubmitted && !isComplete
            ? `The code has ${SIGN_IN_CODE_LENGTH} letters and digits.`
            : null
        }
        onChangeText={setCodeText}
        onSubmitEditing={submitForm}
      />
      {isExpired ? (
        <NoticeBar
          tone="danger"
          title={LINK_EXPIRED_MESSAGE}
          message="Check the code for a typing slip, or send a new link."
        />
      ) : (
        error && <NoticeBar tone="danger" message={getErrorMessage(error)} />
      )}
      <PillButton
        label={isVerifying ? 'Signing in…' : error && !isExpired ? 'Retry' : 'Sign in'}
        isBusy={isVerifying}
        onPress={submitForm}
      />
    </>
  );
}
