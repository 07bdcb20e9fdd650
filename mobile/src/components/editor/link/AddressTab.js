import { useEffect, useEffectEvent, useState } from 'react';

import { formatLinkUrl } from '../../../document/links';
import { getQrCodeChanges, isQrCode } from '../../../document/qrCodeLayer';
import useLayerEditor from '../../../hooks/useLayerEditor';
import useToast from '../../../hooks/useToast';
import { IconButton } from '../../common';
import AddressInput from './AddressInput';
import { validateAddress } from './validateAddress';

export default function AddressTab() {
  const { layer, previewLayer } = useLayerEditor();
  const { showToast } = useToast();
  const [{ link: initialLink, props: initialProps }] = useState(layer);
  const initialText = initialLink?.url ? formatLinkUrl(initialLink.url) : '';
  const [text, setText] = useState(initialText);
  const [isTyping, setIsTyping] = useState(false);
  const isForQrCode = isQrCode(layer);
  const { url, error } = validateAddress(text, { isForQrCode });
  const isInvalid = text.trim() !== '' && !url;

  const reportInvalidText = useEffectEvent(() => {
    if (!isInvalid || text === initialText) return;
    showToast({ tone: 'error', title: 'Link not saved', description: error });
  });
  useEffect(() => () => reportInvalidText(), []);

  function getLayerChanges(newText) {
    const { url: newUrl } = validateAddress(newText, { isForQrCode });
    if (newUrl) {
      const link = { type: 'url', url: newUrl };
      return isForQrCode ? getQrCodeChanges({ ...layer, link }, newUrl) : { link };
    }
    const isAddressRemoved = newText.trim() === '' && initialLink?.type === 'url';
    const link = isAddressRemoved ? null : initialLink;
    if (!isForQrCode) return { link };
    // Otherwise the code would keep a partly typed or partly erased address.
    return { link, props: { ...layer.props, qrText: initialProps.qrText } };
  }

  function changeText(newText) {
    setIsTyping(true);
    setText(newText);
    previewLayer(getLayerChanges(newText));
  }

  return (
    <AddressInput
      value={text}
      url={url}
      error={isInvalid && !isTyping && error}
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
