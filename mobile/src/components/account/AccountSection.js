import { useNavigation } from '@react-navigation/native';
import { format } from 'date-fns/format';
import { View } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';

import { useDialog } from '../../context/DialogContext';
import useToast from '../../hooks/useToast';
import { disconnectAccount, selectDriveAccount } from '../../store/accountThunks';
import { deleteDriveAccount } from '../../store/shareThunks';
import { AppText, CardSection, Icon, ListRow } from '../common';
import ServerRow from './ServerRow';
import SharedBooksSection from './SharedBooksSection';

function ConnectedRows({ account: { email, connectedAt } }) {
  const dispatch = useDispatch();
  const { confirmAction } = useDialog();
  const { runWithErrorToast, showToast } = useToast();

  async function requestDisconnect() {
    const isConfirmed = await confirmAction({
      title: 'Disconnect your drive?',
      message: 'Your projects stay on this phone, and your links keep working.',
      confirmLabel: 'Disconnect',
    });
    if (isConfirmed) await dispatch(disconnectAccount());
  }

  async function requestDeletion() {
    const isConfirmed = await confirmAction({
      title: 'Delete your account?',
      message: `Every link that ${email} has shared stops working. Your projects stay on this phone. You can’t undo this.`,
      confirmLabel: 'Delete account',
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await dispatch(deleteDriveAccount());
    showToast({ tone: 'success', title: 'Account deleted' });
  }

  return (
    <>
      <View
        accessible
        className="mb-1 flex-row items-center gap-3 border-b border-border pb-3 pt-2"
      >
        <Icon name="cloud-done" color="success" />
        <View className="flex-1">
          <AppText variant="label" numberOfLines={1} ellipsizeMode="middle">
            {email}
          </AppText>
          <AppText variant="caption" color="textMuted">
            {`Connected on ${format(connectedAt, 'MMM d, yyyy')}`}
          </AppText>
        </View>
      </View>
      <ServerRow />
      <ListRow
        icon="log-out-outline"
        label="Disconnect"
        onPress={() => runWithErrorToast(requestDisconnect)}
      />
      <ListRow
        icon="trash-outline"
        label="Delete account"
        color="danger"
        onPress={() => runWithErrorToast(requestDeletion)}
      />
    </>
  );
}

function DisconnectedRows() {
  const navigation = useNavigation();
  return (
    <>
      <ListRow
        icon="cloud-outline"
        label="Connect"
        description="You need an account only to share flip books."
        color="primary"
        onPress={() => navigation.navigate('SignIn')}
      />
      <ServerRow />
    </>
  );
}

/** Settings' drive account, followed by its shared books when one is connected. */
export default function AccountSection() {
  const account = useSelector(selectDriveAccount);
  return (
    <>
      <CardSection title="Drive account">
        {account ? <ConnectedRows account={account} /> : <DisconnectedRows />}
      </CardSection>
      {account && <SharedBooksSection key={account.connectedAt} />}
    </>
  );
}
