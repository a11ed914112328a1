// Opens the visit of a tapped notification. Mount it once the signed-in navigator is ready.
import { StackActions } from '@react-navigation/native';
import { use, useEffect, useEffectEvent } from 'react';
import { Keyboard } from 'react-native';

import { CancelConfirmContext } from '@/hooks/useConfirm';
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
  const cancelConfirm = use(CancelConfirmContext);

  const handleTap = useEffectEvent((tap: NotificationTap) => {
    // A question such as "Delete this entry?" would appear to concern the opened visit.
    cancelConfirm();
    openVisit(tap);
  });

  useEffect(() => notifier.subscribeToTaps((tap) => handleTap(tap)), [notifier]);
  return null;
}
