import { SHELVES } from '@cooking/core/cookbook';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText, Button, Notice, QueryState, type NoticeProps } from '@/shared/components';
import { space } from '@/shared/design';
import { useText, type Translate } from '@/shared/i18n';
import { routes } from '@/shared/navigation';
import { useOnline } from '@/shared/query';
import { correctionText } from '@/widgets/search-filters';
import { NO_QUERY, type Shelf } from '../hooks/use-shelf';
import { CardsSkeleton } from './card';

type Remark = Pick<NoticeProps, 'hint' | 'action'>;

function remarkOnSync(t: Translate, { cookbook }: Shelf, online: boolean): Remark | null {
  if (cookbook.error && online) {
    return {
      hint: t('cookbook.outOfDate'),
      action: { label: t('common.retry'), onPress: cookbook.refetch },
    };
  }
  return cookbook.complete ? null : { hint: t('cookbook.incomplete') };
}

function remarkOnSearch(t: Translate, shelf: Shelf): Remark | null {
  const { correction, query, setQuery } = shelf;
  if (!shelf.searched) return { hint: t('cookbook.preparing') };
  if (shelf.id === SHELVES.removed) return { hint: t('cookbook.removedHint') };
  if (!correction) return null;
  const searchAsTyped = (): void => setQuery({ ...query, correctTypos: false });
  return {
    hint: correctionText(t, correction),
    action: { label: t('common.undo'), onPress: searchAsTyped },
  };
}

function remarkOnAvoidList(t: Translate, { found, avoiding, setAvoiding }: Shelf): Remark | null {
  if (!found || (avoiding && found.avoidedCount === 0)) return null;
  return {
    hint: avoiding
      ? t('findings.avoidedCount', { number: found.avoidedCount })
      : t('findings.avoidListLifted'),
    action: {
      label: t(avoiding ? 'findings.showAvoided' : 'findings.applyAvoidList'),
      onPress: () => setAvoiding(!avoiding),
    },
  };
}

function RemarkLine({ remark }: { remark: Remark | null }): ReactElement | null {
  if (!remark) return null;
  return (
    <View style={styles.remark}>
      <AppText aria-live="polite" variant="small" color="secondary" style={styles.hint}>
        {remark.hint}
      </AppText>
      {remark.action && <Button compact look="plain" {...remark.action} />}
    </View>
  );
}

/** Stands above the cards when they are not simply all that there is. */
export function ShelfRemarks({ shelf }: { shelf: Shelf }): ReactElement | null {
  const t = useText();
  const online = useOnline();
  if (!shelf.cookbook.data) return null;
  return (
    <>
      <RemarkLine remark={remarkOnSync(t, shelf, online)} />
      <RemarkLine remark={remarkOnSearch(t, shelf)} />
      <RemarkLine remark={remarkOnAvoidList(t, shelf)} />
    </>
  );
}

type EmptyShelfProps = { shelf: Shelf; onSelect: () => void };

export function EmptyShelf({ shelf, onSelect }: EmptyShelfProps): ReactElement {
  const t = useText();
  const { cookbook, id, open } = shelf;
  const reading = !cookbook.loaded && !cookbook.error;
  if (reading || !shelf.searched) return <CardsSkeleton />;
  if (!cookbook.complete) return <QueryState query={cookbook} skeleton={<CardsSkeleton />} />;
  if (shelf.searching) {
    const action =
      id === SHELVES.all
        ? { label: t('cookbook.clearSearch'), onPress: () => shelf.setQuery(NO_QUERY) }
        : { label: t('cookbook.searchAll'), onPress: () => open(SHELVES.all) };
    return (
      <Notice
        icon="search-outline"
        title={t(shelf.found?.heldBack ? 'findings.nothingElse' : 'cookbook.noMatch')}
        hint={t('cookbook.noMatchHint')}
        action={action}
      />
    );
  }
  if (shelf.counts.has(SHELVES.all)) {
    const choose = (): void => {
      open(SHELVES.all);
      onSelect();
    };
    return (
      <Notice
        icon="albums-outline"
        title={t('cookbook.emptyShelf')}
        hint={t('cookbook.emptyShelfHint')}
        action={{ label: t('cookbook.chooseRecipes'), onPress: choose }}
      />
    );
  }
  return (
    <Notice
      icon="book-outline"
      title={t('cookbook.empty')}
      hint={t('cookbook.emptyHint')}
      action={{ label: t('cookbook.import'), onPress: () => router.push(routes.importRecipes) }}
    />
  );
}

const styles = StyleSheet.create({
  remark: { flexDirection: 'row', alignItems: 'center', paddingHorizontal: space.lg },
  hint: { flex: 1, paddingVertical: space.xs },
});
