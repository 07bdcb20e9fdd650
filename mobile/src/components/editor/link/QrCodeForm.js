import { useState } from 'react';
import { useSelector } from 'react-redux';

import { MAX_QR_TEXT_LENGTH } from '../../../constants/limits';
import { formatLinkUrl, parseLinkUrl } from '../../../document/links';
import { selectProjectSummaries } from '../../../store/librarySlice';
import { Button, Chip, ScrollRow } from '../../common';
import AddressInput, { ADDRESS_HINT } from './AddressInput';

/** Asks for a QR code's address, and offers the links of the shared books. */
export default function QrCodeForm({ initialUrl = '', submitLabel, onSubmit }) {
  const sharedBooks = useSelector(selectProjectSummaries).filter(({ share }) => share?.webLink);
  const [text, setText] = useState(formatLinkUrl(initialUrl));
  const [error, setError] = useState(null);
  const url = parseLinkUrl(text);

  function changeText(newText) {
    setText(newText);
    setError(null);
  }

  function submitUrl() {
    if (!url) setError(ADDRESS_HINT);
    else if (url.length <= MAX_QR_TEXT_LENGTH) onSubmit(url);
    else setError(`A QR code holds up to ${MAX_QR_TEXT_LENGTH} characters.`);
  }

  return (
    <>
      <AddressInput
        value={text}
        error={error}
        onChangeText={changeText}
        onSubmitEditing={submitUrl}
      />
      <ScrollRow className="gap-2">
        {sharedBooks.map(({ id, title, share }) => (
          <Chip
            key={id}
            icon="book-outline"
            label={title}
            isSelected={share.webLink === url}
            onPress={() => changeText(share.webLink)}
          />
        ))}
      </ScrollRow>
      <Button label={submitLabel} disabled={text.trim() === ''} onPress={submitUrl} />
    </>
  );
}
