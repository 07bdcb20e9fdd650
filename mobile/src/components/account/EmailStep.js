import { useDispatch } from 'react-redux';

import useFormRequest from '../../hooks/useFormRequest';
import { sendSignInCode } from '../../store/accountThunks';
import { describeError } from '../../utils/errors';
import { formatErrorText } from '../../utils/errorText';
import { Button, Input, Notice } from '../common';
import SignInStep from './SignInStep';

export default function EmailStep({ email, isSessionExpired, onChangeEmail, onCodeSent }) {
  const dispatch = useDispatch();
  const { isPending, error, runRequest, clearError } = useFormRequest();
  const isEmailInvalid = error?.code === 'invalid_email';
  const hasRequestFailed = error !== null && !isEmailInvalid;

  const submitEmail = () =>
    runRequest(async () => {
      await dispatch(sendSignInCode(email));
      onCodeSent(email);
    });

  function changeEmail(text) {
    clearError();
    onChangeEmail(text);
  }

  return (
    <SignInStep
      icon="cloud-outline"
      title={isSessionExpired ? 'Sign in again to continue' : 'Sign in to your drive'}
      message="Your drive holds the books you share. We’ll email you a code, so there’s no password."
    >
      <Input
        label="Email"
        placeholder="name@example.com"
        autoFocus
        autoCapitalize="none"
        autoComplete="email"
        autoCorrect={false}
        inputMode="email"
        returnKeyType="send"
        value={email}
        error={isEmailInvalid && formatErrorText(error)}
        onChangeText={changeEmail}
        onSubmitEditing={submitEmail}
      />
      {hasRequestFailed && <Notice tone="error" {...describeError(error)} />}
      <Button
        label={hasRequestFailed ? 'Try again' : 'Send code'}
        variant="accent"
        disabled={email.trim() === ''}
        isLoading={isPending}
        onPress={submitEmail}
      />
    </SignInStep>
  );
}
