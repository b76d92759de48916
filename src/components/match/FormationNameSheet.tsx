import { useActions, useData } from '@/context/appContext';
import { useLocale } from '@/context/LocaleProvider';
import { type Formation, getFormatLabel } from '@/domain/formations/formation';
import { createFormationNameField } from '@/domain/forms/formationForm';
import { useDescribeError } from '@/hooks/useDescribeError';

import { SingleFieldSheet } from '../ui/SingleFieldSheet';

interface FormationNameSheetProps {
  title: string;
  formation: Formation;
  onSaved?(formation: Formation): void;
}

/** Saves formation as a custom formation, under the name that the coach enters. */
export function FormationNameSheet({ title, formation, onSaved }: FormationNameSheetProps) {
  const { t } = useLocale();
  const { saveFormation, showToast } = useActions();
  const customFormations = useData((state) => state.formations);
  return (
    <SingleFieldSheet
      title={title}
      caption={getFormatLabel(formation.format)}
      label={t('settings.formationName')}
      initialText={formation.name}
      schema={createFormationNameField(formation, customFormations, useDescribeError())}
      onSave={(name) => {
        saveFormation({ ...formation, name });
        onSaved?.({ ...formation, name });
        showToast({ message: t('live.formationSaved', { name }) });
      }}
    />
  );
}
