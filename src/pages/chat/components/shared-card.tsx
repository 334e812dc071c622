import { isRefusal } from '@cooking/core/contract';
import type { Subject } from '@cooking/core/share';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { routeTo, usePreview } from '@/entities/share';
import { AppText, Icon, shownData, Tappable, type IconName } from '@/shared/components';
import { corners, space, useColors } from '@/shared/design';
import { formatHandle, useText } from '@/shared/i18n';
import { useOnline } from '@/shared/query';
import { Picture } from '@/widgets/picture';

const ICONS: Record<Subject['type'], IconName> = {
  post: 'play-outline',
  recipe: 'restaurant-outline',
  comment: 'chatbubble-outline',
  collection: 'albums-outline',
  profile: 'person-outline',
};

/** What a message points at, as far as this reader may see it. */
export function SharedCard({ subject }: { subject: Subject }): ReactElement {
  const t = useText();
  const colors = useColors();
  const online = useOnline();
  const query = usePreview(subject);
  const preview = shownData(query);
  const card = [styles.card, { borderColor: colors.border, backgroundColor: colors.raised }];

  if (isRefusal(query.error, 'unavailable')) {
    return (
      <View style={[card, { paddingStart: space.md }]}>
        <Icon name="eye-off-outline" color="secondary" />
        <View style={styles.words}>
          <AppText variant="label">{t('common.unavailable')}</AppText>
          <AppText variant="caption" color="secondary">
            {t('common.error-unavailable')}
          </AppText>
        </View>
      </View>
    );
  }

  const kind = t(`share.${subject.type}`);
  const title =
    preview?.title ?? t(online && !query.error ? 'common.loading' : 'message.noPreview');
  return (
    <Tappable
      role="link"
      label={`${kind}: ${title}`}
      style={card}
      onPress={() => router.push(routeTo(subject))}
    >
      <Picture
        path={preview?.picturePath ?? null}
        fallback={<Icon name={ICONS[subject.type]} size={28} color="accent" />}
        style={{ width: 76, alignSelf: 'stretch' }}
      />
      <View style={styles.words}>
        <AppText variant="caption" weight="SemiBold" color="action">
          {kind}
        </AppText>
        <AppText variant="label" color={preview ? 'text' : 'secondary'} numberOfLines={2}>
          {title}
        </AppText>
        {preview && (
          <AppText variant="caption" color="secondary" numberOfLines={1}>
            {formatHandle(preview.owner.handle)}
          </AppText>
        )}
      </View>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  card: {
    width: 256,
    minHeight: 100,
    flexDirection: 'row',
    alignItems: 'center',
    overflow: 'hidden',
    borderWidth: 1,
    borderRadius: corners.card,
  },
  words: { flex: 1, padding: space.md },
});
