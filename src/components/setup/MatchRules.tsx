import { useState } from 'react';
import { type Control, useController } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { useLocale } from '@/context/LocaleProvider';
import type { MatchFormValues } from '@/domain/forms/matchForm';
import { SUSPENSION_LENGTHS_SEC } from '@/domain/match/match';
import type { MatchSetup } from '@/domain/match/setup';
import { joinParts } from '@/locales/formatters';
import { colors, sizes, spacing } from '@/theme';

import { AppText } from '../ui/AppText';
import { Choice } from '../ui/Choice';
import { ChevronDownIcon, ChevronUpIcon, SquareCheckIcon, SquareIcon } from '../ui/icons';
import { layout } from '../ui/layout';
import { PanelHeader } from '../ui/Panel';
import { SelectField } from '../ui/SelectField';
import { Tappable } from '../ui/Tappable';

export function MatchRules({
  control,
}: {
  control: Control<MatchFormValues, unknown, MatchSetup>;
}) {
  const { t } = useLocale();
  const [isOpen, setIsOpen] = useState(false);
  const suspension = useController({ control, name: 'suspensionSec' }).field;
  const scoreKept = useController({ control, name: 'isScoreKept' }).field;
  const caption = joinParts(
    t('setup.suspensionRule', { minutes: suspension.value / 60 }),
    !scoreKept.value && t('matches.noScore'),
  );
  const ChevronIcon = isOpen ? ChevronUpIcon : ChevronDownIcon;
  const CheckboxIcon = scoreKept.value ? SquareCheckIcon : SquareIcon;
  return (
    <View>
      <Tappable
        testID="match-rules"
        label={joinParts(t('setup.rules'), caption)}
        aria-expanded={isOpen}
        onPress={() => setIsOpen(!isOpen)}
      >
        <PanelHeader
          title={t('setup.rules')}
          caption={caption}
          action={
            <ChevronIcon size={sizes.smallIcon} color={colors.textPrimary} style={styles.chevron} />
          }
        />
      </Tappable>
      {isOpen && (
        <View style={[layout.box, layout.attached, layout.panelPadding, layout.columns]}>
          <SelectField
            testID="suspension-picker"
            label={t('setup.suspension')}
            value={suspension.value}
            options={SUSPENSION_LENGTHS_SEC.map((value) => ({
              value,
              label: t('setup.minutes', { minutes: value / 60 }),
            }))}
            onChange={suspension.onChange}
            style={layout.fill}
          />
          <Choice
            testID="keep-score"
            role="checkbox"
            label={t('setup.keepScore')}
            isChecked={scoreKept.value}
            onPress={() => scoreKept.onChange(!scoreKept.value)}
            style={[layout.fill, layout.row, styles.checkbox]}
          >
            <CheckboxIcon
              size={sizes.icon}
              color={scoreKept.value ? colors.accent : colors.textSecondary}
            />
            <AppText style={layout.fill}>{t('setup.keepScore')}</AppText>
          </Choice>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  chevron: { marginRight: spacing.small },
  checkbox: { minHeight: sizes.control, alignSelf: 'flex-end', paddingHorizontal: spacing.panel },
});
