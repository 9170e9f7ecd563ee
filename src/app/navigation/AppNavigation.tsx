import { NavigationContainer, useNavigationContainerRef } from '@react-navigation/native';
import { useContext, useEffect, useState } from 'react';
import { useSelector } from 'react-redux';

import { selectIsOnboardingDone } from '../../features/settings/onboardingSlice';
import {
  navigationRequestHandled,
  selectNavigationRequest,
} from '../../shared/navigation/navigationRequestSlice';
import type { RootParamList } from '../../shared/navigation/routes';
import { useAppDispatch } from '../../shared/store/thunk';
import { useNavigationTheme } from '../../shared/theme/useNavigationTheme';
import { ContentVisibilityContext } from '../../shared/ui/ContentVisibilityContext';
import { RootNavigator } from './RootNavigator';

/** The navigation container, which also follows requests from notifications and the widget. */
export function AppNavigation() {
  const dispatch = useAppDispatch();
  const navigation = useNavigationContainerRef<RootParamList>();
  const [isReady, setIsReady] = useState(false);
  const isOnboardingDone = useSelector(selectIsOnboardingDone);
  const isUnlocked = useContext(ContentVisibilityContext);
  const request = useSelector(selectNavigationRequest);

  useEffect(() => {
    if (!request || !isReady || !isOnboardingDone || !isUnlocked) {
      return;
    }
    dispatch(navigationRequestHandled());
    if (request.screen === 'DoseSheet') {
      navigation.navigate('DoseSheet', { eventId: request.eventId });
    } else {
      navigation.navigate('Tabs', { screen: 'Today' }, { pop: true });
    }
  }, [dispatch, isOnboardingDone, isReady, isUnlocked, navigation, request]);

  return (
    <NavigationContainer
      ref={navigation}
      theme={useNavigationTheme()}
      documentTitle={{ enabled: false }}
      onReady={() => setIsReady(true)}
    >
      <RootNavigator />
    </NavigationContainer>
  );
}
