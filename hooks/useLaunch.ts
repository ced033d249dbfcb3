import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';

import { useServices } from '@/contexts/ServicesContext';

import { useAction } from './useAction';

/** Hides the splash screen, finishes the launch and reopens an interrupted observation. */
export function useLaunch(): void {
  const services = useServices();
  const navigation = useNavigation();
  const runAction = useAction();

  useEffect(() => {
    services.context.platform.hideSplashScreen();
    runAction(() =>
      services.startup.finishLaunch(({ batchId, observationId, values }) =>
        navigation.navigate('ObservationEditor', {
          batchId,
          observationId,
          draftValues: values,
        })
      )
    );
  }, [services, navigation, runAction]);
}
