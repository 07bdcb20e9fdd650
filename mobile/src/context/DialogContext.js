import { nanoid } from '@reduxjs/toolkit';
import { createContext, useContext, useMemo, useState } from 'react';
import { Keyboard, View } from 'react-native';

import ChoiceDialog from '../components/common/ChoiceDialog';
import ProgressDialog from '../components/common/ProgressDialog';
import PromptDialog from '../components/common/PromptDialog';

const DialogContext = createContext(null);

function createDialogActions(setDialogs) {
  function openDialog(Component, props) {
    const key = nanoid();
    Keyboard.dismiss();
    setDialogs((dialogs) => [...dialogs, { key, Component, props }]);
    return {
      update: (changes) =>
        setDialogs((dialogs) =>
          dialogs.map((dialog) =>
            dialog.key === key ? { ...dialog, props: { ...dialog.props, ...changes } } : dialog,
          ),
        ),
      close: () => setDialogs((dialogs) => dialogs.filter((dialog) => dialog.key !== key)),
    };
  }

  function requestResult(Component, props) {
    return new Promise((resolve) => {
      const dialog = openDialog(Component, {
        ...props,
        onResult(result) {
          dialog.close();
          resolve(result);
        },
      });
    });
  }

  return {
    /** Takes `ChoiceDialog`'s props. Resolves to the chosen `value`, or null when dismissed. */
    chooseOption: (props) => requestResult(ChoiceDialog, props),

    /** Resolves to whether the user confirmed. */
    async confirmAction({ confirmLabel, isDestructive = false, ...props }) {
      const option = {
        label: confirmLabel,
        value: true,
        variant: isDestructive ? 'danger' : 'primary',
      };
      return (await requestResult(ChoiceDialog, { ...props, options: [option] })) === true;
    },

    /** Takes `PromptDialog`'s props. Resolves to the trimmed text, or null when dismissed. */
    promptText: (props) => requestResult(PromptDialog, props),

    /**
     * Shows progress and Cancel until `task` settles, and passes on its result or error.
     *
     * @param {string} title
     * @param {(options: { signal: AbortSignal, onProgress: (fraction, message?) => void }) => Promise} task
     */
    async runWithProgress(title, task) {
      const controller = new AbortController();
      const dialog = openDialog(ProgressDialog, {
        title,
        onCancel() {
          controller.abort();
          dialog.update({ isCancelling: true });
        },
      });
      try {
        return await task({
          signal: controller.signal,
          onProgress: (fraction, message) => dialog.update({ fraction, message }),
        });
      } finally {
        dialog.close();
      }
    },
  };
}

export function DialogProvider({ children }) {
  const [dialogs, setDialogs] = useState([]);
  const actions = useMemo(() => createDialogActions(setDialogs), []);
  const topDialog = dialogs.at(-1);

  return (
    <DialogContext value={actions}>
      <View className="flex-1" aria-hidden={Boolean(topDialog)} collapsable={false}>
        {children}
      </View>
      {topDialog && <topDialog.Component key={topDialog.key} {...topDialog.props} />}
    </DialogContext>
  );
}

export function useDialog() {
  return useContext(DialogContext);
}
