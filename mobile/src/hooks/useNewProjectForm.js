import { zodResolver } from '@hookform/resolvers/zod';
import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { useStore } from 'react-redux';

import { PAGE_PRESETS } from '../constants/presets';
import { WHITE } from '../constants/swatches';
import { useDialog } from '../context/DialogContext';
import { createDefaultTitle, newProjectSchema } from '../document/newProject';
import { selectProjectSummaries } from '../store/librarySlice';

const DEFAULT_PRESET = PAGE_PRESETS.find((preset) => preset.id === 'portrait');
const BACK_ACTION_TYPES = ['GO_BACK', 'POP'];

function createDefaultValues(type, summaries) {
  return {
    type,
    presetId: DEFAULT_PRESET.id,
    width: String(DEFAULT_PRESET.width),
    height: String(DEFAULT_PRESET.height),
    background: WHITE,
    title: createDefaultTitle(summaries.map((summary) => summary.title)),
  };
}

/** Returns the New project form. Going back asks before it discards a typed title. */
export default function useNewProjectForm(initialType) {
  const store = useStore();
  const navigation = useNavigation();
  const { confirmAction } = useDialog();
  const [defaultValues] = useState(() =>
    createDefaultValues(initialType, selectProjectSummaries(store.getState())),
  );
  const form = useForm({
    defaultValues,
    mode: 'onChange',
    resolver: zodResolver(newProjectSchema),
  });

  const confirmDiscard = () =>
    confirmAction({
      title: 'Discard this project?',
      message: 'It hasn’t been created yet.',
      confirmLabel: 'Discard',
      cancelLabel: 'Keep editing',
      isDestructive: true,
    });

  usePreventRemove(Boolean(form.formState.dirtyFields.title), async ({ data: { action } }) => {
    const isGoingBack = BACK_ACTION_TYPES.includes(action.type);
    if (!isGoingBack || (await confirmDiscard())) navigation.dispatch(action);
  });

  return form;
}
