import { View } from 'react-native';

import { useActions, useData } from '@/context/appContext';
import { useLocale } from '@/context/LocaleProvider';
import { type Formation, getFormatLabel } from '@/domain/formations/formation';

import { FormationThumbnail } from '../court/FormationPicker';
import { FormationNameSheet, useSaveFormation } from '../match/FormationNameSheet';
import { AppText } from '../ui/AppText';
import { IconButton } from '../ui/Button';
import { Dialog } from '../ui/Dialog';
import { PencilIcon, TrashIcon } from '../ui/icons';
import { ListRow } from '../ui/ListRow';
import { Panel, PanelHeader } from '../ui/Panel';

function FormationRow({ formation }: { formation: Formation }) {
  const { t } = useLocale();
  const { openOverlay, deleteFormation } = useActions();
  const saveFormation = useSaveFormation();
  const { id, name, format, slots } = formation;

  const confirmDeletion = () =>
    openOverlay(
      <Dialog
        title={t('settings.deleteFormationTitle', { name })}
        message={t('settings.deleteFormationMessage')}
        confirmLabel={t('common.delete')}
        isDestructive
        onConfirm={() => deleteFormation(id)}
      />,
    );

  return (
    <ListRow
      testID="formation-row"
      title={name}
      caption={getFormatLabel(format)}
      leading={<FormationThumbnail slots={slots} color="accent" />}
      actions={
        <>
          <IconButton
            testID="rename-formation"
            icon={PencilIcon}
            label={`${t('settings.renameFormation')}: ${name}`}
            onPress={() =>
              openOverlay(
                <FormationNameSheet
                  title={t('settings.renameFormation')}
                  formation={formation}
                  onSave={(newName) => saveFormation({ ...formation, name: newName })}
                />,
              )
            }
          />
          <IconButton
            testID="delete-formation"
            icon={TrashIcon}
            label={`${t('common.delete')}: ${name}`}
            onPress={confirmDeletion}
          />
        </>
      }
    />
  );
}

export function FormationsPanel() {
  const { t } = useLocale();
  const formations = useData((state) => state.formations);
  if (formations.length === 0) {
    return (
      <Panel title={t('settings.formations')}>
        <AppText color="textSecondary">{t('settings.noFormations')}</AppText>
      </Panel>
    );
  }
  return (
    <View>
      <PanelHeader title={t('settings.formations')} />
      {formations.map((formation) => (
        <FormationRow key={formation.id} formation={formation} />
      ))}
    </View>
  );
}
