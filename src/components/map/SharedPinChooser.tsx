// A callout row that leads to the other visits of the same pin.
import { type ReactElement, useState } from 'react';
import { View } from 'react-native';

import { BottomSheet } from '@/components/BottomSheet';
import { ListRow } from '@/components/ListRow';
import { t } from '@/i18n';
import { type MapPin, sortByAddress } from '@/models/mapPins';

import { VisitRow } from './VisitRow';

interface SharedPinChooserProps {
  pin: MapPin;
  onSelectVisit: (visitId: string) => void;
}

export function SharedPinChooser({ pin, onSelectVisit }: SharedPinChooserProps): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  const visitCount = pin.summaries.length;

  function chooseVisit(visitId: string): void {
    setIsOpen(false);
    onSelectVisit(visitId);
  }

  return (
    <>
      <ListRow
        icon="business-outline"
        title={t('map.moreVisitsHere', { count: visitCount - 1 })}
        titleVariant="bodyStrong"
        hasChevron
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <BottomSheet
          title={t('map.visitsHere', { count: visitCount })}
          onClose={() => setIsOpen(false)}
        >
          <View>
            {sortByAddress(pin.summaries).map((summary) => (
              <VisitRow
                key={summary.visit.id}
                summary={summary}
                onPress={() => chooseVisit(summary.visit.id)}
              />
            ))}
          </View>
        </BottomSheet>
      )}
    </>
  );
}
