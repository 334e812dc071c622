import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { useKeptPicture } from '@/entities/cookbook';
import { AppText, Icon, Tappable, type TappableProps } from '@/shared/components';
import { corners, sizes, space } from '@/shared/design';
import { useText, type Translate } from '@/shared/i18n';
import { Picture } from '@/widgets/picture';
import type { CollectionSummary } from './use-collection-summaries';

type CoverProps = { path: string | null; style?: StyleProp<ViewStyle> };

export function Cover({ path, style = styles.cover }: CoverProps): ReactElement {
  const fallback = <Icon name="albums-outline" size={24} color="accent" />;
  return <Picture {...useKeptPicture(path)} fallback={fallback} style={style} />;
}

export function summaryText(t: Translate, { count, visibility }: CollectionSummary): string {
  return `${t('cookbook.items', { count })} · ${t(`cookbook.audience-${visibility}`)}`;
}

type CollectionRowProps = Omit<TappableProps, 'label' | 'children' | 'style'> & {
  collection: CollectionSummary;
  end?: ReactNode;
};

export function CollectionRow({ collection, end, ...props }: CollectionRowProps): ReactElement {
  const summary = summaryText(useText(), collection);
  return (
    <Tappable {...props} label={`${collection.name}, ${summary}`} style={styles.row}>
      <Cover path={collection.coverPath} />
      <View style={{ flex: 1 }}>
        <AppText variant="strong" numberOfLines={1}>
          {collection.name}
        </AppText>
        <AppText variant="small" color="secondary">
          {summary}
        </AppText>
      </View>
      {end}
    </Tappable>
  );
}

const styles = StyleSheet.create({
  row: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: space.md },
  cover: { width: sizes.control, height: sizes.control, borderRadius: corners.field },
});
