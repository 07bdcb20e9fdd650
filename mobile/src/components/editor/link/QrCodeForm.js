import { useState } from 'react';
import { useSelector } from 'react-redux';

import { formatLinkUrl } from '../../../document/links';
import { selectProjectSummaries } from '../../../store/librarySlice';
import { Button, ScrollRow } from '../../common';
import AddressInput from './AddressInput';
import SharedBookChip from './SharedBookChip';
import { validateAddress } from './validateAddress';

/** Asks for a QR code's address, and offers the links of the shared books. */
export default function QrCodeForm({ initialUrl = '', submitLabel, onSubmit }) {
  const sharedBooks = useSelector(selectProjectSummaries).filter(({ share }) => share?.webLink);
  const [text, setText] = useState(formatLinkUrl(initialUrl));
  const [isErrorShown, setIsErrorShown] = useState(false);
  const { url, error } = validateAddress(text, { isForQrCode: true });

  function changeText(newText) {
    setText(newText);
    setIsErrorShown(false);
  }

  function submitUrl() {
    if (url) onSubmit(url);
    else setIsErrorShown(true);
  }

  return (
    <>
      <AddressInput
        value={text}
        url={url}
        error={isErrorShown && error}
        onChangeText={changeText}
        onSubmitEditing={submitUrl}
      />
      <ScrollRow className="gap-2">
        {sharedBooks.map(({ id, title, share }) => (
          <SharedBookChip
            key={id}
            title={title}
            isSelected={share.webLink === url}
            onPress={() => changeText(share.webLink)}
          />
        ))}
      </ScrollRow>
      <Button label={submitLabel} disabled={text.trim() === ''} onPress={submitUrl} />
    </>
  );
}
