import { useLocale } from '@/context/LocaleProvider';
import type { DescribeError } from '@/domain/forms/fields';

export function useDescribeError(): DescribeError {
  const { t } = useLocale();
  // The placeholders depend on code, which the typed signature of t cannot express.
  return (code, values) => t(`errors.${code}` as 'errors.nameEmpty', { ...values });
}
