import { useState } from 'react';

import CodeStep from '../../components/account/CodeStep';
import EmailStep from '../../components/account/EmailStep';
import { OfflineBar, Screen, TopBar } from '../../components/common';
import useBackButton from '../../hooks/useBackButton';
import { normalizeEmail } from '../../store/accountThunks';

/** `route.params.expiredEmail` is the account whose session the server has just refused. */
export default function SignInScreen({ navigation, route }) {
  const expiredEmail = route.params?.expiredEmail;
  const [email, setEmail] = useState(expiredEmail ?? '');
  const [codeRecipient, setCodeRecipient] = useState(null);
  const showEmailStep = () => setCodeRecipient(null);
  useBackButton(showEmailStep, codeRecipient !== null);

  function closeScreen() {
    // The user may have left while the request was pending.
    if (navigation.isFocused()) navigation.goBack();
  }

  return (
    <Screen>
      <TopBar title="Sign in" onBack={codeRecipient ? showEmailStep : closeScreen} />
      <OfflineBar message="You’re offline. Signing in needs internet." />
      {codeRecipient ? (
        <CodeStep email={codeRecipient} onSignedIn={closeScreen} />
      ) : (
        <EmailStep
          email={email}
          isSessionExpired={Boolean(expiredEmail)}
          onChangeEmail={setEmail}
          onCodeSent={(recipient) => setCodeRecipient(normalizeEmail(recipient))}
        />
      )}
    </Screen>
  );
}
