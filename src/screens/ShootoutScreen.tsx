import { useKeepAwake } from 'expo-keep-awake';
import { useEffect, useState } from 'react';

import { MatchHeaderActions } from '@/components/match/MatchHeaderActions';
import { UndoButton } from '@/components/match/UndoButton';
import { ShootoutTally } from '@/components/shootout/ShootoutTally';
import { ThrowButtons, ThrowerGrid } from '@/components/shootout/ThrowControls';
import { ThrowSheet } from '@/components/shootout/ThrowSheet';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { ArrowDownUpIcon, FlagIcon, TrashIcon } from '@/components/ui/icons';
import { layout } from '@/components/ui/layout';
import { MenuSheet } from '@/components/ui/MenuSheet';
import { Panel } from '@/components/ui/Panel';
import { Screen, ScrollContent } from '@/components/ui/Screen';
import { useActions } from '@/context/appContext';
import { useLocale } from '@/context/LocaleProvider';
import type { ScreenProps } from '@/context/routes';
import { canChangeFirstSide, getNextSide, getSideThrows } from '@/domain/match/shootout';
import { useMatch } from '@/hooks/useMatch';
import { playHaptic } from '@/services/haptics';

export function ShootoutScreen({ route, navigation }: ScreenProps<'Shootout'>) {
  const { matchId } = route.params;
  const { t } = useLocale();
  const { openOverlay, runCommand, showUndoToast } = useActions();
  const match = useMatch(matchId);
  const [throwerId, setThrowerId] = useState<string | null>(null);
  const { shootout } = match;
  const isFinished = match.state === 'finished';
  const [wasFinishedAtMount] = useState(isFinished);
  const isOver = !shootout || isFinished !== wasFinishedAtMount;

  useKeepAwake(undefined, { suppressDeactivateWarnings: true });

  // A screen of this match that is below in the stack leads on to the one for its new state.
  useEffect(() => {
    if (!isOver) return;
    const { routes } = navigation.getState();
    const firstIndex = routes.findIndex(
      ({ params }) => params && 'matchId' in params && params.matchId === matchId,
    );
    if (firstIndex < routes.length - 1) navigation.pop(routes.length - 1 - firstIndex);
    else navigation.replace(isFinished ? 'Summary' : 'LiveMatch', { matchId });
  }, [isOver, isFinished, matchId, navigation]);

  if (!shootout) return null;
  const side = getNextSide(shootout);
  const otherSide = side === 'own' ? 'opponent' : 'own';
  const throwTitle = t(`shootout.${side}Throw`, {
    number: getSideThrows(shootout, side).length + 1,
  });

  function logThrow(isGoal: boolean): void {
    if (runCommand(matchId, { type: 'logThrow', isGoal, playerId: throwerId }))
      playHaptic('accepted');
    if (side === 'own') setThrowerId(null);
  }

  const openMenu = () =>
    openOverlay(
      <MenuSheet
        title={t('match.menu')}
        items={[
          {
            testID: 'remove-shootout',
            icon: TrashIcon,
            color: 'errorText',
            title: t('shootout.remove'),
            onPress: () =>
              runCommand(matchId, { type: 'removeShootout' }) && showUndoToast(matchId),
          },
        ]}
      />,
    );

  return (
    <Screen
      title={t('live.shootout')}
      actions={
        <>
          <UndoButton matchId={matchId} />
          <MatchHeaderActions matchId={matchId} onOpenMenu={openMenu} />
        </>
      }
      footer={
        <>
          <AppText
            testID="next-throw"
            variant="panelTitle"
            color={side === 'own' ? 'accent' : 'opponent'}
            style={layout.centeredText}
          >
            {throwTitle}
          </AppText>
          <ThrowButtons side={side} testIdPrefix="shootout" onPress={logThrow} />
          {isFinished ? (
            <Button testID="end-shootout" label={t('common.done')} onPress={navigation.goBack} />
          ) : (
            <Button
              testID="end-shootout"
              icon={FlagIcon}
              label={t('live.endMatch')}
              onPress={() =>
                runCommand(matchId, { type: 'endMatch' }) &&
                showUndoToast(matchId, { message: t('phases.finished') })
              }
            />
          )}
        </>
      }
    >
      <ScrollContent>
        <ShootoutTally
          match={match}
          shootout={shootout}
          onSelectThrow={(throwIndex, title) =>
            openOverlay(<ThrowSheet title={title} match={match} throwIndex={throwIndex} />)
          }
        />
        {canChangeFirstSide(shootout) && (
          <Button
            testID="switch-first-side"
            icon={ArrowDownUpIcon}
            label={t(`shootout.${otherSide}First`)}
            onPress={() => runCommand(matchId, { type: 'setFirstSide', side: otherSide })}
          />
        )}
        <Panel
          title={t('shootout.ownThrow', { number: getSideThrows(shootout, 'own').length + 1 })}
          caption={t('shootout.throwerOptional')}
        >
          <ThrowerGrid matchId={matchId} selectedId={throwerId} onChange={setThrowerId} />
        </Panel>
      </ScrollContent>
    </Screen>
  );
}
