import { backup } from './backup';
import { board } from './board';
import { columns } from './columns';
import { common } from './common';
import { controls } from './controls';
import { errors } from './errors';
import { events } from './events';
import { formats } from './formats';
import { live } from './live';
import { match } from './match';
import { matches } from './matches';
import { paste } from './paste';
import { phases } from './phases';
import { playerCard } from './playerCard';
import { refusals } from './refusals';
import { rotation } from './rotation';
import { settings } from './settings';
import { setup } from './setup';
import { share } from './share';
import { shootout } from './shootout';
import { squad } from './squad';
import { stats } from './stats';
import { storage } from './storage';
import { summary } from './summary';
import { tabs } from './tabs';
import { teams } from './teams';
import { timeline } from './timeline';

const en = {
  formats,
  common,
  tabs,
  errors,
  refusals,
  events,
  match,
  phases,
  matches,
  setup,
  live,
  timeline,
  summary,
  columns,
  stats,
  playerCard,
  squad,
  paste,
  settings,
  backup,
  storage,
  controls,
  board,
  rotation,
  shootout,
  teams,
  share,
} as const;

export default en;
