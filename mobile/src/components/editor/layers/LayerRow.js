import { memo } from 'react';
import { View } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';

import { getLayerName } from '../../../document/layerNames';
import { updateLayer } from '../../../document/layerOperations';
import { selectOpenProject } from '../../../store/editorSlice';
import { editPage } from '../../../store/editThunks';
import { deleteLayers, setLayersLocked } from '../../../store/layerThunks';
import { shadows } from '../../../styles';
import { AppText, Icon, IconButton, Touchable } from '../../common';
import LayerThumbnail from '../../thumbnails/LayerThumbnail';
import SwipeToDelete from './SwipeToDelete';

export const ROW_HEIGHT = 56;
export const HANDLE_WIDTH = 52;

function LayerRow({ layer, backdropColor, isSelected, isDragged, onSelect }) {
  const dispatch = useDispatch();
  const project = useSelector(selectOpenProject);
  const { id, visible, locked } = layer;
  const name = getLayerName(layer);

  return (
    <SwipeToDelete isEnabled={!locked} onDelete={() => dispatch(deleteLayers([layer]))}>
      <View
        className={`flex-1 flex-row items-center ${isSelected ? 'bg-primaryTint' : 'bg-surface'}`}
        style={isDragged ? shadows.floating : undefined}
      >
        <Touchable
          label={name}
          aria-selected={isSelected}
          className="flex-1 flex-row items-center gap-3 self-stretch pl-4"
          onPress={() => onSelect(layer)}
        >
          <View
            className={`h-11 w-11 items-center justify-center overflow-hidden rounded-lg border border-border ${visible ? 'opacity-100' : 'opacity-40'}`}
            style={{ backgroundColor: backdropColor }}
          >
            <LayerThumbnail project={project} layer={layer} size={36} />
          </View>
          <AppText color={visible ? 'text' : 'textMuted'} numberOfLines={1} className="flex-1">
            {name}
          </AppText>
        </Touchable>
        <IconButton
          icon={visible ? 'eye-outline' : 'eye-off'}
          label={`${visible ? 'Hide' : 'Show'} ${name}`}
          color={visible ? 'textMuted' : 'primary'}
          onPress={() => dispatch(editPage((page) => updateLayer(page, id, { visible: !visible })))}
        />
        <IconButton
          icon={locked ? 'lock-closed' : 'lock-open-outline'}
          label={`${locked ? 'Unlock' : 'Lock'} ${name}`}
          color={locked ? 'primary' : 'textMuted'}
          onPress={() => dispatch(setLayersLocked([id], !locked))}
        />
        <View className="items-center" style={{ width: HANDLE_WIDTH }}>
          <Icon name="reorder-two" color="textMuted" />
        </View>
      </View>
    </SwipeToDelete>
  );
}

export default memo(LayerRow);
