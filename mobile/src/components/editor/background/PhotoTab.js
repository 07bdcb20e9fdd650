import usePhotoPicker from '../../../hooks/usePhotoPicker';
import { Button } from '../../common';
import PhotoSourceButtons from '../PhotoSourceButtons';

export default function PhotoTab({ background, onEdit }) {
  const { pickPhotos } = usePhotoPicker();
  const { color } = background;

  async function choosePhoto(source) {
    const [photo] = await pickPhotos({ source });
    if (photo) onEdit({ type: 'photo', color, path: photo.path });
  }

  return (
    <>
      <PhotoSourceButtons onSelect={choosePhoto} />
      {background.type === 'photo' && (
        <Button
          label="Remove photo"
          variant="dangerText"
          onPress={() => onEdit({ type: 'solid', color })}
        />
      )}
    </>
  );
}
