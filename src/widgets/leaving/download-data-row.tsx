import type { ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';
import { useDownloadMyData } from '@/entities/account';
import { ErrorText, MenuRow } from '@/shared/components';
import { useColors } from '@/shared/design';
import { describeError, useText } from '@/shared/i18n';

export function DownloadDataRow(): ReactElement {
  const t = useText();
  const colors = useColors();
  const { mutate, isPending, error } = useDownloadMyData();
  return (
    <>
      <MenuRow
        icon="download-outline"
        label={t('settings.downloadData')}
        aria-busy={isPending}
        disabled={isPending}
        end={isPending && <ActivityIndicator aria-hidden color={colors.secondary} />}
        onPress={() => mutate()}
      />
      {error && <ErrorText>{describeError(t, error)}</ErrorText>}
    </>
  );
}
