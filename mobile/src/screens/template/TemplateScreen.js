import { useState } from 'react';

import { AppText, BottomBar, Button, Screen, TopBar } from '../../components/common';
import { formatTemplateCaption } from '../../components/templates/templateLabels';
import TemplatePages from '../../components/templates/TemplatePages';
import useCreateFromPhotos from '../../hooks/useCreateFromPhotos';
import usePhotoPicker from '../../hooks/usePhotoPicker';
import { createFromTemplate } from '../../store/templateThunks';
import { findTemplate } from '../../templates';
import { countFrames } from '../../templates/buildTemplate';

export default function TemplateScreen({ route }) {
  const { pickPhotoUris } = usePhotoPicker();
  const createFromPhotos = useCreateFromPhotos();
  const [isPicking, setIsPicking] = useState(false);
  const { templateId, overrides } = route.params;
  const template = findTemplate(templateId);
  const { width, height } = overrides?.size ?? template;
  const allowsMultiple = countFrames(template.pages) > 1;

  const createProject = (uris) =>
    createFromPhotos({
      progressTitle: 'Making your design',
      pickedCount: uris.length,
      createThunk: (taskOptions) =>
        createFromTemplate(template, uris, { ...overrides, ...taskOptions }),
    });

  async function createProjectWithPhotos() {
    setIsPicking(true);
    const uris = await pickPhotoUris({ allowsMultiple });
    setIsPicking(false);
    if (uris.length > 0) await createProject(uris);
  }

  return (
    <Screen>
      <TopBar title={template.title} />
      <TemplatePages template={template} />
      <BottomBar className="px-4 pb-1 pt-3">
        <AppText variant="caption" color="textMuted" className="mb-3 text-center">
          {width} × {height} px · {formatTemplateCaption(template)}
        </AppText>
        <Button
          label={allowsMultiple ? 'Add your photos' : 'Add your photo'}
          variant="accent"
          icon="images-outline"
          isLoading={isPicking}
          onPress={createProjectWithPhotos}
        />
        <Button
          label="Start without photos"
          variant="text"
          disabled={isPicking}
          onPress={() => createProject([])}
        />
      </BottomBar>
    </Screen>
  );
}
