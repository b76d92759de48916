import { StyleSheet, View } from 'react-native';

import { useActions, useData } from '@/context/appContext';
import { useLocale } from '@/context/LocaleProvider';
import { useTeam } from '@/hooks/useTeam';
import { getTeamLabel } from '@/locales/matchLabels';
import { colors, fontScaleLimits, sizes, spacing } from '@/theme';

import { AppText } from '../ui/AppText';
import { ChevronDownIcon } from '../ui/icons';
import { layout } from '../ui/layout';
import { Select } from '../ui/SelectField';

/** Switches the current team from a tab's header. Renders nothing with one team. */
export function TeamPicker() {
  const { t } = useLocale();
  const { updateSettings } = useActions();
  const teams = useData((state) => state.teams);
  const currentTeam = useTeam();
  if (teams.length < 2) return null;
  return (
    <View style={styles.picker}>
      <Select
        testID="team-picker"
        label={t('teams.team')}
        value={currentTeam.id}
        options={teams.map((team) => ({ value: team.id, label: getTeamLabel(t, team) }))}
        onChange={(currentTeamId) => updateSettings({ currentTeamId })}
        renderValue={(label) => (
          <View style={[layout.box, layout.row, styles.value]}>
            <AppText
              variant="label"
              numberOfLines={1}
              maxFontSizeMultiplier={fontScaleLimits.fixed}
              style={layout.shrink}
            >
              {label}
            </AppText>
            <View>
              <ChevronDownIcon size={sizes.smallIcon} color={colors.textPrimary} />
            </View>
          </View>
        )}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  picker: { maxWidth: '46%', marginLeft: spacing.small },
  value: { minHeight: sizes.touchTarget, paddingHorizontal: spacing.panel },
});
