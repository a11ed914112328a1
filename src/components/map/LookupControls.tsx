// "Use my location" and "Find address", with their result or the choice among several matches.
import type { ReactElement } from 'react';
import { Keyboard } from 'react-native';

import { AppText } from '@/components/AppText';
import { BottomSheet } from '@/components/BottomSheet';
import { Button } from '@/components/Button';
import { ButtonRow } from '@/components/ButtonRow';
import { IconTile } from '@/components/IconTile';
import { ListRow } from '@/components/ListRow';
import { NoticeBanner } from '@/components/NoticeBanner';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import type { LocationLookup } from '@/hooks/useLocationLookup';
import { t } from '@/i18n';

import { getLookupNotice } from './getLookupNotice';

export function LookupControls({ lookup }: { lookup: LocationLookup }): ReactElement {
  const { state } = lookup;
  const matchText =
    state.status === 'found' && state.displayName
      ? t('map.location.found', { name: state.displayName })
      : null;
  useAnnouncement(matchText);

  function startLookup(runLookup: () => Promise<void>): void {
    // The keyboard would cover the result.
    Keyboard.dismiss();
    void runLookup();
  }

  return (
    <>
      <ButtonRow>
        <Button
          variant="tonal"
          icon="locate"
          label={t('map.useMyLocation')}
          isLoading={state.status === 'locating'}
          onPress={() => startLookup(lookup.locateDevice)}
        />
        <Button
          variant="tonal"
          icon="search"
          label={t('map.location.findAddress')}
          isLoading={state.status === 'geocoding'}
          onPress={() => startLookup(lookup.findAddress)}
        />
      </ButtonRow>
      {state.status === 'failed' && (
        <NoticeBanner tone="error" {...getLookupNotice(state.errorCode)} />
      )}
      {matchText !== null && (
        <AppText variant="caption" color="textSecondary">
          {matchText}
        </AppText>
      )}
      {state.status === 'ambiguous' && (
        <BottomSheet
          title={t('map.location.matchesTitle')}
          subtitle={t('map.location.matchesSubtitle', { count: state.matches.length })}
          onClose={lookup.cancelLookup}
        >
          {state.matches.map((match, index) => (
            <ListRow
              key={index}
              title={match.displayName}
              leading={<IconTile icon="location" />}
              onPress={() => lookup.selectMatch(match)}
            />
          ))}
        </BottomSheet>
      )}
    </>
  );
}
