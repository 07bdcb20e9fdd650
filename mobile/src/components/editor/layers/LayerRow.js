import { memo } from 'react';
import { View } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';

import { removeDanglingLink } from '../../../document/layerCopies';
import { getLayerName } from '../../../document/layerNames';
import { updateLayer } from '../../../document/layerOperations';
import { selectOpenProject, selectPageIds } from '../../../store/editorSlice';
import { editPage } from '../../../store/editThunks';
import { deleteLayers, setLayersLocked } from '../../../store/layerThunks';
import { shadows } from '../../../styles';
import { AppText, Icon, IconButton, Touchable } from '../../common';
import LayerThumbnail from '../../thumbnails/LayerThumbnail';
import SwipeToDelete from './SwipeToDelete';

export const ROW_HEIGHT = 56;
export const HANDLE_WIDTH = 52;

const LINK_BADGE = { icon: 'link-outline', label: 'has a link' };
const NOTE_BADGE = { icon: 'chatbox-ellipses-outline', label: 'has a note' };

function listBadges({ link, note }, project) {
  // A pasted layer keeps its note in a poster or scrapbook, where nothing shows it.
  const hasNote = project.type === 'book' && note.trim() !== '';
  return [link && LINK_BADGE, hasNote && NOTE_BADGE].filter(Boolean);
}

function LayerRow({ layer, backdropColor, isSelected, isDragged, onSelect }) {
  const dispatch = useDispatch();
  const project = useSelector(selectOpenProject);
  const pageIds = useSelector(selectPageIds);
  const { id, visible, locked } = layer;
  const name = getLayerName(layer);
  const badges = listBadges(removeDanglingLink(layer, pageIds), project);

  return (
    <SwipeToDelete isEnabled={!locked} onDelete={() => dispatch(deleteLayers([layer]))}>
      <View
        className={`flex-1 flex-row items-center ${isSelected ? 'bg-primaryTint' : 'bg-surface'}`}
        style={isDragged ? shadows.floating : undefined}
      >
        <Touchable
          label={[name, ...badges.map(({ label }) => label)].join(', ')}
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
          <View className="flex-1">
            <AppText color={visible ? 'text' : 'textMuted'} numberOfLines={1}>
              {name}
            </AppText>
            <View className="flex-row gap-1">
              {badges.map(({ icon }) => (
                <Icon key={icon} name={icon} size={16} color="primary" />
              ))}
            </View>
          </View>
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
