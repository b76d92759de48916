import { useState } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { useData } from '@/context/appContext';
import { useLocale } from '@/context/LocaleProvider';
import type { Formation } from '@/domain/formations/formation';
import { getFormations } from '@/domain/formations/presets';
import { sizes, spacing } from '@/theme';

import { AppText } from '../ui/AppText';
import { Choice } from '../ui/Choice';
import { Field } from '../ui/Field';
import { layout } from '../ui/layout';

interface FormationRowProps {
  formation: Formation;
  onSelect(formation: Formation): void;
}

/** The format's formations in one row. The initial one comes first, so that it is in view. */
export function FormationRow({ formation: { id, format }, onSelect }: FormationRowProps) {
  const { t } = useLocale();
  const [initialId] = useState(id);
  const customFormations = useData((state) => state.formations);
  const formations = getFormations(format, customFormations).sort(
    (left, right) => Number(right.id === initialId) - Number(left.id === initialId),
  );
  return (
    <Field label={t('setup.formation')}>
      <ScrollView
        horizontal
        role="radiogroup"
        aria-label={t('setup.formation')}
        keyboardShouldPersistTaps="handled"
        showsHorizontalScrollIndicator={false}
        contentContainerStyle={[layout.columns, styles.content]}
      >
        {formations.map((formation) => (
          <Choice
            key={formation.id}
            testID={`formation-${formation.name}`}
            role="radio"
            label={formation.name}
            isChecked={formation.id === id}
            onPress={() => onSelect(formation)}
            style={[layout.centered, styles.option]}
          >
            <AppText variant="label" color={formation.id === id ? 'accent' : 'textPrimary'}>
              {formation.name}
            </AppText>
          </Choice>
        ))}
      </ScrollView>
    </Field>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1 },
  option: { flexGrow: 1, minWidth: sizes.row, paddingHorizontal: spacing.small },
});
