// Offers the two export formats, and passes the chosen file to the share sheet.
import { lightFormat } from 'date-fns/lightFormat';
import { type ReactElement, useState } from 'react';

import { AppText } from '@/components/AppText';
import { BottomSheet } from '@/components/BottomSheet';
import { NoticeBanner } from '@/components/NoticeBanner';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import { useSession, useSessionState } from '@/hooks/useSession';
import { t } from '@/i18n';
import { buildCsvExport } from '@/lib/export/buildCsvExport';
import { buildJsonExport } from '@/lib/export/buildJsonExport';
import type { TextFile } from '@/services/FileSharer';
import { useServices } from '@/services/ServicesContext';
import type { SessionState } from '@/store/session';

import { SettingsRow } from './SettingsRow';

const FORMAT_ROWS = [
  { format: 'csv', icon: 'grid', swatch: 'green' },
  { format: 'json', icon: 'archive', swatch: 'blue' },
] as const;

type ExportFormat = (typeof FORMAT_ROWS)[number]['format'];

function buildExportFile(format: ExportFormat, state: SessionState, now: Date): TextFile {
  const name = `porchlight-${lightFormat(now, 'yyyy-MM-dd')}.${format}`;
  return format === 'csv'
    ? { name, mimeType: 'text/csv', content: buildCsvExport(state.summaries) }
    : { name, mimeType: 'application/json', content: buildJsonExport(state, now) };
}

export function ExportSheet({ onClose }: { onClose: () => void }): ReactElement {
  const { fileSharer } = useServices();
  const session = useSession();
  const hasSynced = useSessionState((state) => state.lastSyncedAt !== null);
  const { run, isPending } = useAsyncAction();
  const [hasFailed, setHasFailed] = useState(false);

  async function shareExport(format: ExportFormat): Promise<void> {
    const file = buildExportFile(format, session.store.getState(), new Date());
    await fileSharer.shareFile(file).then(onClose, () => setHasFailed(true));
  }

  return (
    <BottomSheet title={t('settings.export.title')} onClose={onClose}>
      <AppText variant="bodySmall" color="textSecondary">
        {t('settings.export.hint')}
      </AppText>
      {!hasSynced && <NoticeBanner tone="warning" message={t('settings.export.incomplete')} />}
      {hasFailed && <NoticeBanner tone="error" message={t('settings.export.failed')} />}
      {FORMAT_ROWS.map(({ format, ...appearance }) => (
        <SettingsRow
          key={format}
          {...appearance}
          title={t(`settings.export.${format}.title`)}
          titleVariant="bodyStrong"
          subtitle={t(`settings.export.${format}.subtitle`)}
          disabled={isPending}
          onPress={() => run(() => shareExport(format))}
        />
      ))}
    </BottomSheet>
  );
}
