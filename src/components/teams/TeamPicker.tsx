import { useIsFocused } from '@react-navigation/native';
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
  const { hideToast, updateSettings } = useActions();
  const teams = useData((state) => state.teams);
  const currentTeam = useTeam();
  // Every visited tab stays mounted with its own picker.
  const isFocused = useIsFocused();

  function selectTeamId(currentTeamId: string): void {
    // The toast's Undo would act on the previous team.
    hideToast();
    updateSettings({ currentTeamId });
  }

  if (teams.length < 2) return null;
  return (
    <View style={styles.picker}>
      <Select
        testID={isFocused ? 'team-picker' : undefined}
        label={t('teams.team')}
        value={currentTeam.id}
        options={teams.map((team) => ({ value: team.id, label: getTeamLabel(t, team) }))}
        onChange={selectTeamId}
        renderValue={(label) => (
          <View style={[layout.box, layout.row, styles.value]}>
            <AppText
              variant="label"
              numberOfLines={2}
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
  value: {
    minHeight: sizes.touchTarget,
    gap: spacing.tiny,
    paddingLeft: spacing.panel,
    paddingRight: spacing.small,
  },
});
