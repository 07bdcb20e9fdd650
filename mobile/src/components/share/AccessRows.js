import { View } from 'react-native';

import useShareActions from '../../hooks/useShareActions';
import { ListRow, SwitchRow } from '../common';

/** The passcode, Reset link and Stop sharing of a shared book. */
export default function AccessRows({ summary: { id, title, share } }) {
  const { removePasscode, requestLinkReset, requestPasscode, requestStopSharing } =
    useShareActions();
  return (
    <>
      <SwitchRow
        label="Require a passcode"
        description={
          share.hasPasscode
            ? 'Readers need the link and the passcode.'
            : 'Anyone with the link can read this book.'
        }
        value={share.hasPasscode}
        onChange={(isRequired) => (isRequired ? requestPasscode(id) : removePasscode(id))}
      />
      <View className="mt-2 border-t border-border pt-1">
        {share.hasPasscode && (
          <ListRow icon="key-outline" label="Change passcode" onPress={() => requestPasscode(id)} />
        )}
        <ListRow icon="refresh-outline" label="Reset link" onPress={() => requestLinkReset(id)} />
        <ListRow
          icon="cloud-offline-outline"
          label="Stop sharing"
          color="danger"
          onPress={() => requestStopSharing(id, title)}
        />
      </View>
    </>
  );
}
