import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef } from 'react';

import { useActions } from '@/context/appContext';
import { useLocale } from '@/context/LocaleProvider';

import { Dialog } from './Dialog';

/**
 * While isDirty, asks before the enclosing stack screen is removed. The returned function leaves
 * without asking: it runs navigate, which defaults to going back.
 */
export function useDiscardPrompt(isDirty: boolean): (navigate?: () => void) => void {
  const { t } = useLocale();
  const { openOverlay } = useActions();
  const navigation = useNavigation();
  const isPromptSkipped = useRef(false);

  usePreventRemove(isDirty, ({ data }) => {
    const removeScreen = () => navigation.dispatch(data.action);
    if (isPromptSkipped.current) return removeScreen();
    openOverlay(
      <Dialog
        title={t('controls.discardTitle')}
        message={t('controls.discardMessage')}
        confirmLabel={t('controls.discard')}
        cancelLabel={t('controls.keepEditing')}
        isDestructive
        onConfirm={removeScreen}
      />,
    );
  });

  return (navigate) => {
    isPromptSkipped.current = true;
    if (navigate) navigate();
    else navigation.goBack();
  };
}
