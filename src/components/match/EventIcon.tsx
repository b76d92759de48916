import { View } from 'react-native';

import type { EventType } from '@/domain/match/events';
import { type ColorName, colors, sizes } from '@/theme';

import { AppText } from '../ui/AppText';
import {
  ArrowDownUpIcon,
  ArrowLeftRightIcon,
  CircleSlashIcon,
  HandIcon,
  type IconComponent,
  TargetIcon,
  TimerIcon,
  UserMinusIcon,
  UserPlusIcon,
  VolleyballIcon,
  XIcon,
} from '../ui/icons';

const ICONS: Record<
  Exclude<EventType, 'twoMin' | 'oppTwoMin' | 'yellow' | 'red'>,
  [IconComponent, ColorName?]
> = {
  goal: [VolleyballIcon, 'accent'],
  sevenGoal: [TargetIcon, 'accent'],
  sevenMiss: [CircleSlashIcon],
  miss: [XIcon],
  save: [HandIcon],
  oppGoal: [VolleyballIcon, 'opponent'],
  timeout: [TimerIcon],
  sub: [ArrowDownUpIcon],
  slotSwap: [ArrowLeftRightIcon],
  playerArrival: [UserPlusIcon],
  playerDeparture: [UserMinusIcon],
};

export function EventIcon({ type, size = sizes.icon }: { type: EventType; size?: number }) {
  if (type === 'twoMin' || type === 'oppTwoMin') {
    return (
      <AppText variant="panelTitle" color="warning" allowFontScaling={false}>
        2′
      </AppText>
    );
  }
  if (type === 'yellow' || type === 'red') {
    return (
      <View
        style={{
          width: Math.round(size * 0.7),
          height: size,
          backgroundColor: colors[`${type}Card`],
        }}
      />
    );
  }
  const [Icon, color = 'textPrimary'] = ICONS[type];
  return <Icon size={size} color={colors[color]} />;
}
