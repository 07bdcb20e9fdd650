import { useState } from 'react';
import { useDispatch } from 'react-redux';

import useCountdown from '../../hooks/useCountdown';
import useFormRequest from '../../hooks/useFormRequest';
import useToast from '../../hooks/useToast';
import { connectAccount, sendSignInCode } from '../../store/accountThunks';
import { describeError } from '../../utils/errors';
import { formatErrorText } from '../../utils/errorText';
import { AppText, Button, Notice } from '../common';
import CodeField from './CodeField';
import { CODE_LENGTH } from './signInCode';
import SignInStep from './SignInStep';

const RESEND_DELAY_SECONDS = 30;

export default function CodeStep({ email, onSignedIn }) {
  const dispatch = useDispatch();
  const { showToast } = useToast();
  const [code, setCode] = useState('');
  const { isPending, error, runRequest, clearError } = useFormRequest();
  const { remainingSeconds, restartCountdown } = useCountdown(RESEND_DELAY_SECONDS);
  const isCodeInvalid = error?.code === 'invalid_code';
  const hasRequestFailed = error !== null && !isCodeInvalid;

  const submitCode = (completeCode) =>
    runRequest(async () => {
      try {
        await dispatch(connectAccount(email, completeCode));
      } catch (requestError) {
        // A full field would ignore the next digits or paste.
        if (requestError.code === 'invalid_code') setCode('');
        throw requestError;
      }
      onSignedIn();
    });

  const resendCode = () =>
    runRequest(async () => {
      await dispatch(sendSignInCode(email));
      setCode('');
      restartCountdown();
      showToast({ tone: 'success', title: 'A new code is on its way' });
    });

  function changeCode(newCode) {
    if (newCode === code) return;
    clearError();
    setCode(newCode);
    if (newCode.length === CODE_LENGTH) submitCode(newCode);
  }

  const isComplete = code.length === CODE_LENGTH;
  return (
    <SignInStep
      icon="mail-outline"
      title="Check your email"
      message={`Enter the 6-digit code we sent to ${email}. It works for 10 minutes.`}
    >
      <CodeField
        code={code}
        error={isCodeInvalid && formatErrorText(error)}
        onChange={changeCode}
      />
      {hasRequestFailed && <Notice tone="error" {...describeError(error)} />}
      <Button
        label={hasRequestFailed && isComplete ? 'Try again' : 'Sign in'}
        variant="accent"
        disabled={!isComplete}
        isLoading={isPending}
        onPress={() => submitCode(code)}
      />
      {remainingSeconds > 0 ? (
        <AppText color="textMuted" className="py-3 text-center">
          {`Send a new code in ${remainingSeconds} s`}
        </AppText>
      ) : (
        <Button label="Send a new code" variant="text" disabled={isPending} onPress={resendCode} />
      )}
    </SignInStep>
  );
}
