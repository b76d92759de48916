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

interface EventIconProps {
  type: EventType;
  size?: number;
  suspensionSec?: number;
}

export function EventIcon({ type, size = sizes.icon, suspensionSec = 120 }: EventIconProps) {
  if (type === 'twoMin' || type === 'oppTwoMin') {
    return (
      <AppText
        variant="panelTitle"
        color={type === 'twoMin' ? 'warning' : 'opponent'}
        allowFontScaling={false}
      >
        {`${suspensionSec / 60}′`}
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
