// The row that opens the export sheet.
import { type ReactElement, useState } from 'react';

import { t } from '@/i18n';

import { ExportSheet } from './ExportSheet';
import { SettingsRow } from './SettingsRow';

export function ExportRow(): ReactElement {
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  return (
    <>
      <SettingsRow
        icon="download"
        swatch="blue"
        title={t('settings.export.title')}
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && <ExportSheet onClose={() => setIsSheetOpen(false)} />}
    </>
  );
}
