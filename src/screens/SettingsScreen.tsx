import Constants from 'expo-constants';
import { View } from 'react-native';

import { BackupPanel } from '@/components/settings/BackupPanel';
import { FormationsPanel } from '@/components/settings/FormationsPanel';
import { UnreadableNotice } from '@/components/settings/UnreadableNotice';
import { TeamPicker } from '@/components/teams/TeamPicker';
import { TeamsPanel } from '@/components/teams/TeamsPanel';
import { ChevronDownIcon, InfoIcon, LanguagesIcon, ShieldCheckIcon } from '@/components/ui/icons';
import { ListRow } from '@/components/ui/ListRow';
import { PanelHeader } from '@/components/ui/Panel';
import { Screen, ScrollContent } from '@/components/ui/Screen';
import { Select } from '@/components/ui/SelectField';
import { useActions, useData } from '@/context/appContext';
import { useLocale } from '@/context/LocaleProvider';
import { LANGUAGES, type Settings } from '@/domain/settings';
import { LOCALES } from '@/locales/i18n';
import { APP_NAME, colors, sizes } from '@/theme';

export function SettingsScreen() {
  const { t } = useLocale();
  const { updateSettings } = useActions();
  const selectedLanguage = useData((state) => state.settings.language);
  const languageOptions: { value: Settings['language']; label: string }[] = [
    { value: 'device', label: t('settings.followDevice') },
    ...LANGUAGES.map((value) => ({ value, label: LOCALES[value].name })),
  ];
  return (
    <Screen isTab title={t('tabs.settings')} actions={<TeamPicker />}>
      <ScrollContent>
        <UnreadableNotice />
        <View>
          <PanelHeader title={t('settings.language')} />
          <Select
            testID="language-picker"
            label={t('settings.language')}
            value={selectedLanguage}
            options={languageOptions}
            onChange={(language) => updateSettings({ language })}
            renderValue={(title) => (
              <ListRow
                icon={LanguagesIcon}
                title={title}
                trailing={<ChevronDownIcon size={sizes.icon} color={colors.textPrimary} />}
              />
            )}
          />
        </View>
        <BackupPanel />
        <TeamsPanel />
        <FormationsPanel />
        <View>
          <PanelHeader title={t('settings.about')} />
          <ListRow
            icon={ShieldCheckIcon}
            title={t('settings.privacyTitle')}
            caption={t('settings.privacyMessage')}
          />
          <ListRow
            icon={InfoIcon}
            title={APP_NAME}
            caption={t('settings.version', { version: Constants.expoConfig?.version ?? '' })}
          />
        </View>
      </ScrollContent>
    </Screen>
  );
}
