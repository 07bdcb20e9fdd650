import { Controller, FormProvider, useWatch } from 'react-hook-form';
import { View } from 'react-native';
import { KeyboardAwareScrollView, KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useDispatch } from 'react-redux';

import ColorPicker from '../../components/color/ColorPicker';
import { BottomBar, Button, FormInput, FormSection, Screen, TopBar } from '../../components/common';
import SizeSection from '../../components/newproject/SizeSection';
import TemplateSection from '../../components/newproject/TemplateSection';
import TypePicker from '../../components/newproject/TypePicker';
import { createBlankPages } from '../../document/newProject';
import useNewProjectForm from '../../hooks/useNewProjectForm';
import useToast from '../../hooks/useToast';
import { addProject } from '../../store/projectThunks';
import { getProjectRoute } from '../../utils/projectRoutes';

// Keeps a focused field and its error above the Create bar, which rides on the keyboard.
const KEYBOARD_CLEARANCE = 130;

export default function NewProjectScreen({ navigation, route }) {
  const dispatch = useDispatch();
  const insets = useSafeAreaInsets();
  const { runWithErrorToast } = useToast();
  const { form, selectType } = useNewProjectForm(route.params?.type ?? 'poster');
  const { errors, isSubmitting } = form.formState;
  const type = useWatch({ control: form.control, name: 'type' });

  async function createBlankProject(project) {
    const pages = createBlankPages(project);
    const summary = await runWithErrorToast(() => dispatch(addProject({ project, pages })));
    if (!summary) return;
    const { name, params } = getProjectRoute(summary);
    navigation.replace(name, params);
  }

  return (
    <Screen>
      <TopBar title="New project" />
      <FormProvider {...form}>
        <KeyboardAwareScrollView
          bottomOffset={KEYBOARD_CLEARANCE}
          keyboardShouldPersistTaps="handled"
        >
          <View className="w-full max-w-2xl gap-5 self-center px-4 pb-6 pt-2">
            <FormSection title="What are you making?">
              <TypePicker value={type} onChange={selectType} />
            </FormSection>
            <TemplateSection type={type} />
            <SizeSection />
            <Controller
              name="background"
              render={({ field }) => (
                <ColorPicker label="Background" value={field.value} onChange={field.onChange} />
              )}
            />
            <FormInput name="title" label="Title" />
          </View>
        </KeyboardAwareScrollView>
      </FormProvider>
      <KeyboardStickyView offset={{ opened: insets.bottom }}>
        <BottomBar className="px-4 py-3">
          <Button
            label="Create"
            variant="accent"
            disabled={Object.keys(errors).length > 0}
            isLoading={isSubmitting}
            onPress={form.handleSubmit(createBlankProject)}
          />
        </BottomBar>
      </KeyboardStickyView>
    </Screen>
  );
}
