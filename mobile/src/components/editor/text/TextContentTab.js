import { useState } from 'react';
import { useDispatch } from 'react-redux';

import { MAX_TEXT_LENGTH } from '../../../constants/limits';
import { INITIAL_TEXT } from '../../../document/newLayers';
import useLayerEditor from '../../../hooks/useLayerEditor';
import { previewText } from '../../../store/textThunks';
import { AppText, Input } from '../../common';

export default function TextContentTab() {
  const dispatch = useDispatch();
  const { layer } = useLayerEditor();
  const { text } = layer.props;
  // A new layer's text is not in the field, so the user can type without deleting it first.
  const [hasTyped, setHasTyped] = useState(false);

  function changeText(newText) {
    setHasTyped(true);
    dispatch(previewText(layer.id, newText));
  }

  return (
    <>
      <Input
        label="Your text"
        isLabelHidden
        className="mt-1"
        autoFocus
        multiline
        maxLength={MAX_TEXT_LENGTH}
        value={text === INITIAL_TEXT && !hasTyped ? '' : text}
        onChangeText={changeText}
      />
      {text.length >= MAX_TEXT_LENGTH && (
        <AppText variant="caption" color="textMuted" role="alert">
          A text box holds up to {MAX_TEXT_LENGTH} characters. Add another to keep writing.
        </AppText>
      )}
    </>
  );
}
