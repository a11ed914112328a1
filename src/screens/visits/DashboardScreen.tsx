// The Visits tab.
import type { ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';

import { FamilyPill } from '@/components/dashboard/FamilyPill';
import { SegmentedLayout } from '@/components/dashboard/SegmentedLayout';
import { TwoColumnLayout } from '@/components/dashboard/TwoColumnLayout';
import { TabScreen } from '@/components/TabScreen';
import { useSessionState } from '@/hooks/useSession';
import { t } from '@/i18n';
import type { TabScreenProps } from '@/navigation/routes';

const MIN_TWO_COLUMN_WIDTH = 600;

// At 100% text size. In a shorter window, fixed controls leave too little room for the cards.
const MIN_FIXED_CONTROLS_HEIGHT = 600;

export function DashboardScreen({ navigation }: TabScreenProps<'Dashboard'>): ReactElement {
  const { width, height, fontScale } = useWindowDimensions();
  const familyName = useSessionState((state) => state.family?.name);
  const Layout = width >= MIN_TWO_COLUMN_WIDTH ? TwoColumnLayout : SegmentedLayout;

  return (
    <TabScreen
      title={t('common.tabs.Dashboard')}
      headerRight={
        familyName ? (
          <FamilyPill name={familyName} onPress={() => navigation.navigate('Family')} />
        ) : null
      }
      addButton={{
        label: t('dashboard.addVisit'),
        onPress: () => navigation.navigate('VisitEditor'),
      }}
      isScrollable={false}
    >
      <Layout isHeightLimited={height / fontScale < MIN_FIXED_CONTROLS_HEIGHT} />
    </TabScreen>
  );
}
