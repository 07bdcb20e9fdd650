import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { useStore } from 'react-redux';

import { PAPERS } from '../constants/papers';
import { PAGE_PRESETS } from '../constants/presets';
import { WHITE } from '../constants/swatches';
import { createDefaultTitle, newProjectSchema } from '../document/newProject';
import { selectProjectSummaries } from '../store/librarySlice';
import useDiscardConfirmation from './useDiscardConfirmation';

const DEFAULT_PRESET = PAGE_PRESETS.find((preset) => preset.id === 'portrait');

const getDefaultBackground = (type) => (type === 'scrapbook' ? PAPERS.kraft.color : WHITE);

function createDefaultValues(type, summaries) {
  return {
    type,
    presetId: DEFAULT_PRESET.id,
    width: String(DEFAULT_PRESET.width),
    height: String(DEFAULT_PRESET.height),
    background: getDefaultBackground(type),
    title: createDefaultTitle(summaries.map((summary) => summary.title)),
  };
}

/** Returns `{ form, selectType }`. Going back asks before it discards a typed title. */
export default function useNewProjectForm(initialType) {
  const store = useStore();
  const [defaultValues] = useState(() =>
    createDefaultValues(initialType, selectProjectSummaries(store.getState())),
  );
  const form = useForm({
    defaultValues,
    mode: 'onChange',
    resolver: zodResolver(newProjectSchema),
  });
  useDiscardConfirmation(Boolean(form.formState.dirtyFields.title));

  function selectType(type) {
    form.setValue('type', type);
    if (form.getFieldState('background').isDirty) return;
    form.resetField('background', { defaultValue: getDefaultBackground(type) });
  }

  return { form, selectType };
}
