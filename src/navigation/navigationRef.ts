// Navigates from outside a screen, as a tap on a notification does.
import { createNavigationContainerRef } from '@react-navigation/native';

import type { StackParamList } from './routes';

export const navigationRef = createNavigationContainerRef<StackParamList>();
