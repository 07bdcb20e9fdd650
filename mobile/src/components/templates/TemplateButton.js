import { useNavigation } from '@react-navigation/native';

import { Touchable } from '../common';
import { formatTemplateCaption } from './templateLabels';

/** Opens a template. The children are its picture, and `overrides` is `{ title?, size? }`. */
export default function TemplateButton({ template, overrides, ...touchableProps }) {
  const navigation = useNavigation();
  return (
    <Touchable
      label={`${template.title} template`}
      accessibilityHint={formatTemplateCaption(template)}
      onPress={() => navigation.navigate('Template', { templateId: template.id, overrides })}
      {...touchableProps}
    />
  );
}
