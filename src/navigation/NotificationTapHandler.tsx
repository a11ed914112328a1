// Opens the visit of a tapped notification. Mount it once the signed-in navigator is ready.
import { StackActions } from '@react-navigation/native';
import { useEffect } from 'react';
import { Keyboard } from 'react-native';

import type { NotificationTap } from '@/services/Notifier';
import { useServices } from '@/services/ServicesContext';

import { navigationRef } from './navigationRef';

function openVisit({ visitId }: NotificationTap): void {
  const route = navigationRef.getCurrentRoute();
  if (route?.name === 'VisitDetail' && route.params.visitId === visitId) {
    return;
  }
  Keyboard.dismiss();
  // A push removes no screen, so an open editor keeps its text beneath the visit.
  navigationRef.dispatch(StackActions.push('VisitDetail', { visitId }));
}

export function NotificationTapHandler(): null {
  const { notifier } = useServices();
  useEffect(() => notifier.subscribeToTaps(openVisit), [notifier]);
  return null;
}
