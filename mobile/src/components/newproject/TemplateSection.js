import { useNavigation } from '@react-navigation/native';
import { useFormState, useWatch } from 'react-hook-form';
import { View } from 'react-native';

import { newProjectSchema } from '../../document/newProject';
import { listTemplates } from '../../templates';
import { AppText, Icon, ScrollRow, Touchable } from '../common';
import PhotoBookCard from '../photobook/PhotoBookCard';
import TemplateButton from '../templates/TemplateButton';
import TemplateThumbnail from '../templates/TemplateThumbnail';

const ROW_HEIGHT = 104;
const MAX_ROW_TEMPLATES = 6;

const sizeSchema = newProjectSchema.pick({ width: true, height: true });

/** Returns the form's `title` and `size`, each only if it was changed and is valid. */
function useTemplateOverrides() {
  const values = useWatch();
  const { dirtyFields } = useFormState();
  return {
    title: dirtyFields.title
      ? newProjectSchema.shape.title.safeParse(values.title).data
      : undefined,
    size: dirtyFields.presetId ? sizeSchema.safeParse(values).data : undefined,
  };
}

/** Blank, which the rest of the form sets up, beside the first templates of `type`. */
export default function TemplateSection({ type }) {
  const navigation = useNavigation();
  const templates = listTemplates(type);
  const overrides = useTemplateOverrides();

  return (
    <View className="-mt-3">
      <View className="flex-row items-center justify-between gap-2">
        <AppText variant="subheading" role="heading">
          Start from
        </AppText>
        <Touchable
          label={`See all ${templates.length} templates`}
          className="min-h-11 justify-center"
          onPress={() => navigation.navigate('TemplateGallery', { type, overrides })}
        >
          <AppText variant="label" color="primary">
            See all {templates.length}
          </AppText>
        </Touchable>
      </View>
      <ScrollRow key={type} className="gap-2 py-1">
        <View
          accessible
          aria-label="Blank, selected"
          className="min-w-20 items-center justify-center gap-1 rounded-card border-2 border-primary bg-primaryTint px-2"
          style={{ height: ROW_HEIGHT }}
        >
          <Icon name="checkmark-circle" color="primary" />
          <AppText variant="caption" color="primary">
            Blank
          </AppText>
        </View>
        {templates.slice(0, MAX_ROW_TEMPLATES).map((template) => (
          <TemplateButton key={template.id} template={template} overrides={overrides}>
            <TemplateThumbnail template={template} maxHeight={ROW_HEIGHT} />
          </TemplateButton>
        ))}
      </ScrollRow>
      {type === 'book' && (
        <View className="mt-2">
          <PhotoBookCard />
        </View>
      )}
    </View>
  );
}
