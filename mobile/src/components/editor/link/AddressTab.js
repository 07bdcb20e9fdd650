import { useEffect, useEffectEvent, useState } from 'react';

import { formatLinkUrl, parseLinkUrl } from '../../../document/links';
import useLayerEditor from '../../../hooks/useLayerEditor';
import useToast from '../../../hooks/useToast';
import { IconButton } from '../../common';
import AddressInput, { ADDRESS_HINT } from './AddressInput';

export default function AddressTab() {
  const { layer, previewLayer } = useLayerEditor();
  const { showToast } = useToast();
  const [initialLink] = useState(layer.link);
  const [text, setText] = useState(initialLink?.url ? formatLinkUrl(initialLink.url) : '');
  const [isTyping, setIsTyping] = useState(false);
  const isInvalid = text.trim() !== '' && parseLinkUrl(text) === null;

  const reportInvalidText = useEffectEvent(() => {
    if (isInvalid) showToast({ tone: 'error', title: 'Link not saved', description: ADDRESS_HINT });
  });
  useEffect(() => () => reportInvalidText(), []);

  function getLink(newText) {
    const url = parseLinkUrl(newText);
    if (url) return { type: 'url', url };
    const isAddressRemoved = newText.trim() === '' && initialLink?.type === 'url';
    return isAddressRemoved ? null : initialLink;
  }

  function changeText(newText) {
    setIsTyping(true);
    setText(newText);
    previewLayer({ link: getLink(newText) });
  }

  return (
    <AddressInput
      value={text}
      error={isInvalid && !isTyping && ADDRESS_HINT}
      trailing={
        text !== '' && (
          <IconButton
            icon="close-circle"
            label="Remove link"
            color="textMuted"
            onPress={() => changeText('')}
          />
        )
      }
      onChangeText={changeText}
      onBlur={() => setIsTyping(false)}
    />
  );
}
