import { useActions, useData } from '@/context/appContext';
import { useLocale } from '@/context/LocaleProvider';
import { type Formation, getFormatLabel } from '@/domain/formations/formation';
import { createFormationNameField } from '@/domain/forms/formationForm';
import { useDescribeError } from '@/hooks/useDescribeError';

import { SingleFieldSheet } from '../ui/SingleFieldSheet';

interface FormationNameSheetProps {
  title: string;
  formation: Formation;
  onSave(name: string): void;
}

/** Asks for a name that no formation other than formation has. */
export function FormationNameSheet({ title, formation, onSave }: FormationNameSheetProps) {
  const { t } = useLocale();
  const customFormations = useData((state) => state.formations);
  return (
    <SingleFieldSheet
      title={title}
      caption={getFormatLabel(formation.format)}
      label={t('settings.formationName')}
      initialText={formation.name}
      schema={createFormationNameField(formation, customFormations, useDescribeError())}
      onSave={onSave}
    />
  );
}

export function useSaveFormation(): (formation: Formation) => void {
  const { t } = useLocale();
  const { saveFormation, showToast } = useActions();
  return (formation) => {
    saveFormation(formation);
    showToast({ message: t('live.formationSaved', { name: formation.name }) });
  };
}
