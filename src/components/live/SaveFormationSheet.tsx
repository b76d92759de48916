import { useState } from 'react';

import { useActions } from '@/context/appContext';
import { useLocale } from '@/context/LocaleProvider';
import { getMatchFormation } from '@/domain/match/setup';
import type { MatchProps } from '@/hooks/useMatch';
import { createId } from '@/services/createId';

import { FormationNameSheet } from '../match/FormationNameSheet';

export function SaveFormationSheet({ matchId }: MatchProps) {
  const { t } = useLocale();
  const { getMatch, runCommand } = useActions();
  const [draft] = useState(() => ({
    ...getMatchFormation(getMatch(matchId)),
    id: createId(),
    name: '',
  }));
  return (
    <FormationNameSheet
      title={t('live.saveFormation')}
      formation={draft}
      onSaved={(formation) => runCommand(matchId, { type: 'setFormation', formation })}
    />
  );
}
