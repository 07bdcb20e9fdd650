import { useEffect, useState } from 'react';
import { ScrollView, View } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';

import {
  AppText,
  BottomBar,
  Button,
  CardSection,
  Notice,
  OfflineBar,
  Screen,
  SwitchRow,
  TopBar,
} from '../../components/common';
import AccessRows from '../../components/share/AccessRows';
import LinkSection from '../../components/share/LinkSection';
import { getPendingUpload } from '../../components/share/pendingUpload';
import ShareCardSheet from '../../components/share/ShareCardSheet';
import ShareHeader from '../../components/share/ShareHeader';
import ShareIntroduction from '../../components/share/ShareIntroduction';
import { useDevice } from '../../context/ServicesContext';
import useShareActions from '../../hooks/useShareActions';
import useToast from '../../hooks/useToast';
import { selectProjectSummary } from '../../store/librarySlice';
import { refreshShares } from '../../store/shareThunks';

const LAYERED_DESCRIPTION =
  'Copies keep their layers, so anything you’ve covered can be uncovered. Hidden layers and cropped parts stay out.';
const FLATTENED_DESCRIPTION = 'People get only what the pages show.';

function ShareContent({ summary }) {
  const { shareSheet } = useDevice();
  const { runWithErrorToast } = useToast();
  const { shareBook } = useShareActions();
  const { share } = summary;
  const [includesLayers, setIncludesLayers] = useState(Boolean(share?.includesLayers));
  const [isCardOpen, setIsCardOpen] = useState(false);
  const isShared = Boolean(share?.webLink);
  const pendingUpload = getPendingUpload(summary, includesLayers);

  return (
    <Screen>
      <TopBar title="Share" />
      <OfflineBar message="You’re offline. Sharing needs internet." />
      <ScrollView>
        <View className="w-full max-w-2xl gap-5 self-center px-4 pb-6 pt-2">
          <ShareHeader summary={summary} />
          {pendingUpload?.notice && <Notice {...pendingUpload.notice} />}
          {isShared ? (
            <LinkSection summary={summary} onShowCard={() => setIsCardOpen(true)} />
          ) : (
            <ShareIntroduction />
          )}
          <CardSection title="Access">
            <SwitchRow
              label="Let people edit their copy"
              description={includesLayers ? LAYERED_DESCRIPTION : FLATTENED_DESCRIPTION}
              value={includesLayers}
              onChange={setIncludesLayers}
            />
            {isShared && includesLayers !== share.includesLayers && (
              <AppText variant="caption" color="danger" role="status" className="mb-1">
                This applies once you update the shared book.
              </AppText>
            )}
            {isShared && <AccessRows summary={summary} />}
          </CardSection>
        </View>
      </ScrollView>
      <BottomBar className="px-4 py-3">
        {pendingUpload ? (
          <Button
            label={pendingUpload.label}
            icon="cloud-upload-outline"
            variant="accent"
            onPress={() => shareBook(summary.id, { includesLayers })}
          />
        ) : (
          <Button
            label="Share link"
            icon="share-outline"
            variant="accent"
            onPress={() => runWithErrorToast(() => shareSheet.shareText(share.webLink))}
          />
        )}
      </BottomBar>
      {isCardOpen && isShared && (
        <ShareCardSheet summary={summary} onClose={() => setIsCardOpen(false)} />
      )}
    </Screen>
  );
}

export default function ShareScreen({ route }) {
  const dispatch = useDispatch();
  const summary = useSelector((state) => selectProjectSummary(state, route.params.projectId));

  useEffect(() => {
    // Offline or signed out, the stored status shows. Each command reports its own failure.
    dispatch(refreshShares()).catch(() => {});
  }, [dispatch]);

  return summary ? <ShareContent summary={summary} /> : null;
}
