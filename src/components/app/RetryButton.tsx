import { useState } from 'react';

import { useActions } from '@/context/appContext';
import { useLocale } from '@/context/LocaleProvider';

import { Button, type ButtonProps } from '../ui/Button';
import { RotateCcwIcon } from '../ui/icons';

/** Retries every failed read. An attempt can take seconds, which the button shows. */
export function RetryButton(props: Pick<ButtonProps, 'variant' | 'style' | 'testID'>) {
  const { t } = useLocale();
  const { loadData, syncTime } = useActions();
  const [isPending, setIsPending] = useState(false);

  async function retryLoad(): Promise<void> {
    setIsPending(true);
    await loadData();
    syncTime();
    setIsPending(false);
  }

  return (
    <Button
      testID="retry-load"
      icon={RotateCcwIcon}
      label={t(isPending ? 'common.loading' : 'common.tryAgain')}
      onPress={retryLoad}
      {...props}
    />
  );
}
