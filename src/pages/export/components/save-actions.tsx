import type { ReactElement } from 'react';
import type { Exported } from '@/entities/exchange';
import { files } from '@/modules/files';
import { AppText, Button, ErrorText, showToast } from '@/shared/components';
import { useText } from '@/shared/i18n';

type SaveActionsProps = { exported: Exported; onRetry: () => void };

export function SaveActions({ exported, onRetry }: SaveActionsProps): ReactElement {
  const t = useText();
  const { parts, recipes, missingPhotos, isCurrent } = exported;
  const total = parts.length;
  return (
    <>
      <AppText variant="strong" align="center" aria-live="polite">
        {t('exchange.ready', { count: recipes })}
      </AppText>
      {!isCurrent && (
        <AppText variant="small" color="secondary" align="center">
          {t('exchange.fromDevice')}
        </AppText>
      )}
      {missingPhotos > 0 && (
        <>
          <ErrorText>{t('exchange.photosMissing', { count: missingPhotos })}</ErrorText>
          <Button look="outlined" label={t('common.retry')} onPress={onRetry} />
        </>
      )}
      {parts.map(({ name, uri }, index) => (
        <Button
          key={name}
          icon="download-outline"
          label={
            total > 1
              ? t('exchange.savePart', { number: index + 1, total })
              : t('exchange.saveArchive')
          }
          onPress={() => files.handOver(uri, name).catch(() => showToast(t('common.failedHint')))}
        />
      ))}
    </>
  );
}
