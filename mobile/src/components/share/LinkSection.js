import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';

import { useDevice } from '../../context/ServicesContext';
import { createEmbedSnippet } from '../../formats/share/embedSnippet';
import useToast from '../../hooks/useToast';
import { AppText, Button, Icon, Touchable } from '../common';

function LinkAction({ icon, label, onPress }) {
  return (
    <Touchable label={label} className="flex-1 items-center gap-1" onPress={onPress}>
      <View className="h-12 w-12 items-center justify-center rounded-full bg-primaryTint">
        <Icon name={icon} color="primary" />
      </View>
      <AppText variant="caption" className="text-center">
        {label}
      </AppText>
    </Touchable>
  );
}

/** A shared book's link, and the ways to pass it on. */
export default function LinkSection({ summary, onShowCard }) {
  const navigation = useNavigation();
  const { clipboard, links } = useDevice();
  const { runWithErrorToast, showToast } = useToast();
  const { webLink } = summary.share;

  const copyText = (text, toast) =>
    runWithErrorToast(async () => {
      await clipboard.copyText(text);
      showToast({ tone: 'success', ...toast });
    });

  const copySnippet = () =>
    copyText(createEmbedSnippet({ title: summary.title, webLink }), {
      title: 'Embed code copied',
      description: 'Paste it into your website’s HTML.',
    });

  return (
    <View className="gap-4 rounded-card border border-border bg-surface p-4">
      <View className="flex-row items-center gap-2 rounded-full bg-background pl-4">
        <AppText selectable numberOfLines={1} ellipsizeMode="middle" className="flex-1">
          {webLink}
        </AppText>
        <Button label="Copy" onPress={() => copyText(webLink, { title: 'Link copied' })} />
      </View>
      <View className="flex-row">
        <LinkAction
          icon="open-outline"
          label="Open"
          onPress={() => runWithErrorToast(() => links.openUrl(webLink))}
        />
        <LinkAction
          icon="radio-outline"
          label="Present"
          onPress={() =>
            navigation.navigate('Preview', { projectId: summary.id, isPresenting: true })
          }
        />
        <LinkAction icon="qr-code-outline" label="QR card" onPress={onShowCard} />
        <LinkAction icon="code-slash-outline" label="Embed" onPress={copySnippet} />
      </View>
    </View>
  );
}
