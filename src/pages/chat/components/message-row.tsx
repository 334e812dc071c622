import type { Language } from '@cooking/core/language';
import type { ChatLine } from '@cooking/core/message';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText, Paragraphs, Tappable } from '@/shared/components';
import { corners, space, useColors } from '@/shared/design';
import { formatDate, useLanguage, useText } from '@/shared/i18n';
import { Picture } from '@/widgets/picture';
import { SharedCard } from './shared-card';

type MessageRowProps = { line: ChatLine; friendName: string; onOpenPhoto: (path: string) => void };

function formatMoment(language: Language, time: number): string {
  const clock = new Date(time).toLocaleTimeString(`${language}-u-nu-latn`, {
    hour: 'numeric',
    minute: '2-digit',
  });
  const day = formatDate(language, time);
  return day === formatDate(language, Date.now()) ? clock : `${day} · ${clock}`;
}

export function MessageRow({ line, friendName, onOpenPhoto }: MessageRowProps): ReactElement {
  const t = useText();
  const colors = useColors();
  const language = useLanguage();
  const { mine, text, photoPath, subject, mark } = line;
  return (
    <View style={[styles.row, { alignItems: mine ? 'flex-end' : 'flex-start' }]}>
      {line.opensSpell && (
        <AppText variant="caption" color="secondary" align="center" style={styles.moment}>
          {formatMoment(language, line.createdAt)}
        </AppText>
      )}
      {subject && <SharedCard subject={subject} />}
      {photoPath !== null && (
        <Tappable label={t('message.photo')} onPress={() => onOpenPhoto(photoPath)}>
          <Picture path={photoPath} style={styles.photo} />
        </Tappable>
      )}
      {text !== '' && (
        <View
          accessible
          role="group"
          aria-label={mine ? t('message.yours', { summary: text }) : `${friendName}: ${text}`}
          style={[styles.bubble, { backgroundColor: mine ? colors.action : colors.chip }]}
        >
          <Paragraphs selectable text={text} color={mine ? 'onAction' : 'text'} />
        </View>
      )}
      {mark && (
        <AppText variant="caption" color="secondary" style={{ paddingHorizontal: space.xs }}>
          {t(`message.${mark}`)}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { gap: space.xs, paddingVertical: 3 },
  moment: { alignSelf: 'stretch', paddingVertical: space.sm },
  photo: { width: 200, height: 200, borderRadius: corners.card },
  bubble: {
    maxWidth: '80%',
    paddingHorizontal: 14,
    paddingVertical: space.sm,
    borderRadius: corners.sheet,
  },
});
