import { View } from 'react-native';

import { useLocale } from '@/context/LocaleProvider';
import { isOptionEnabled, type ShareOption, type ShareOptions } from '@/domain/sharing/teamReport';
import { colors, sizes } from '@/theme';

import { AppText } from '../ui/AppText';
import { SquareCheckIcon, SquareIcon } from '../ui/icons';
import { layout } from '../ui/layout';
import { Tappable } from '../ui/Tappable';

interface ShareOptionListProps {
  applicableOptions: ShareOption[];
  options: ShareOptions;
  onChange(options: ShareOptions): void;
}

export function ShareOptionList({ applicableOptions, options, onChange }: ShareOptionListProps) {
  const { t } = useLocale();
  return (
    <View>
      {applicableOptions.map((option, index) => {
        const isEnabled = isOptionEnabled(options, option);
        const isChecked = isEnabled && options[option];
        const Icon = isChecked ? SquareCheckIcon : SquareIcon;
        const label = t(`share.${option}`);
        return (
          <Tappable
            key={option}
            testID={`share-option-${option}`}
            role="checkbox"
            aria-checked={isChecked}
            label={label}
            disabled={!isEnabled}
            onPress={() => onChange({ ...options, [option]: !isChecked })}
            style={[layout.box, layout.row, layout.panelPadding, index > 0 && layout.attached]}
          >
            <Icon size={sizes.icon} color={isChecked ? colors.accent : colors.textPrimary} />
            <AppText style={layout.fill}>{label}</AppText>
          </Tappable>
        );
      })}
    </View>
  );
}
