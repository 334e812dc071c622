import { isRefusal } from '@cooking/core/contract';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { describeError, useText } from '../i18n';
import { goHome } from '../navigation';
import { useOnline } from '../query';
import { Notice } from './notice';

export type Loadable<Data> = { data: Data | undefined; error: unknown; refetch: () => unknown };

/** A stored answer outlives a lost connection, but not the server's word that it is now hidden. */
export function shownData<Data>(query: Loadable<Data>): Data | undefined {
  return isRefusal(query.error, 'unavailable') ? undefined : query.data;
}

type QueryStateProps = { query: Loadable<unknown>; skeleton: ReactNode };

/** Why there is nothing to show yet: unavailable, offline, failed or still loading. */
export function QueryState({ query, skeleton }: QueryStateProps): ReactElement {
  const t = useText();
  const online = useOnline();
  if (isRefusal(query.error, 'unavailable')) return <UnavailableNotice />;
  if (!online) {
    return (
      <Notice
        icon="cloud-offline-outline"
        title={t('common.offline')}
        hint={t('common.offlineHint')}
      />
    );
  }
  if (query.error) {
    return (
      <Notice
        icon="alert-circle-outline"
        title={t('common.failed')}
        hint={describeError(t, query.error)}
        action={{ label: t('common.retry'), onPress: () => query.refetch() }}
      />
    );
  }
  return (
    <View role="progressbar" aria-label={t('common.loading')} style={{ flexGrow: 1 }}>
      {skeleton}
    </View>
  );
}

export function UnavailableNotice(): ReactElement {
  const t = useText();
  return (
    <Notice
      icon="eye-off-outline"
      title={t('common.unavailable')}
      hint={t('common.error-unavailable')}
      action={{ label: t('common.goHome'), onPress: goHome }}
    />
  );
}

type QueryViewProps<Data> = {
  query: Loadable<Data>;
  skeleton: ReactNode;
  children: (data: Data) => ReactNode;
};

export function QueryView<Data>({ query, skeleton, children }: QueryViewProps<Data>): ReactNode {
  const data = shownData(query);
  return data === undefined ? <QueryState query={query} skeleton={skeleton} /> : children(data);
}
