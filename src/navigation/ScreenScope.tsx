import { type Route, useNavigation } from '@react-navigation/native';
import {
  type ReactElement,
  type ReactNode,
  useDeferredValue,
  useLayoutEffect,
  useState,
} from 'react';

import { ScreenDataContext, useStores, useData } from '@/context/appContext';
import { LocaleContext, useLocale } from '@/context/LocaleProvider';
import { createStore } from '@/context/store';

interface ScreenScopeProps {
  route: Route<string>;
  children: ReactNode;
}

/** Unmounts the screens of a match that has been deleted, while they animate out. */
function MatchGuard({ route: { params }, children }: ScreenScopeProps) {
  const matchId = params && 'matchId' in params ? params.matchId : undefined;
  const isMissing = useData((state) => typeof matchId === 'string' && !state.matches.has(matchId));
  return isMissing ? null : children;
}

/** A screen that is not focused ignores commands and ticks, and changes language last. */
function ScreenScope(props: ScreenScopeProps) {
  const { data } = useStores();
  const navigation = useNavigation();
  const locale = useLocale();
  const deferredLocale = useDeferredValue(locale);
  const [screenData] = useState(() => createStore(data.getState()));

  useLayoutEffect(() => {
    function copyState(): void {
      if (navigation.isFocused()) screenData.setState(data.getState());
    }
    copyState();
    const unsubscribeData = data.subscribe(copyState);
    const unsubscribeFocus = navigation.addListener('focus', copyState);
    return () => {
      unsubscribeData();
      unsubscribeFocus();
    };
  }, [data, navigation, screenData]);

  return (
    <ScreenDataContext value={screenData}>
      <LocaleContext value={navigation.isFocused() ? locale : deferredLocale}>
        <MatchGuard {...props} />
      </LocaleContext>
    </ScreenDataContext>
  );
}

export function renderScreenScope({ route, children }: ScreenScopeProps): ReactElement {
  return <ScreenScope route={route}>{children}</ScreenScope>;
}
