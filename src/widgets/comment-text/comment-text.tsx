import { paragraphsOf, partsOf, type TextLinks, type TextPart } from '@cooking/core/comment';
import { directionOf, withTagsInOrder } from '@cooking/core/text';
import type { ReactElement } from 'react';
import { Text } from 'react-native';
import { AppText, useLayoutDirection } from '@/shared/components';
import { fontFamily, useColors, type TextVariant } from '@/shared/design';

export type Link = Exclude<TextPart, { type: 'plain' }>;

type CommentTextProps = Partial<TextLinks> & {
  text: string;
  variant?: TextVariant;
  /** Shows only the first two paragraphs, at two lines each. */
  brief?: boolean;
  onLink?: (link: Link) => void;
};

/** Each paragraph runs its own way, with handles and times kept in order inside it. */
export function CommentText(props: CommentTextProps): ReactElement[] {
  const { text, variant, brief, onLink, mentions = [], durationSec = null } = props;
  const most = brief ? 2 : undefined;
  const colors = useColors();
  const layout = useLayoutDirection();
  return paragraphsOf(text)
    .slice(0, most)
    .map((paragraph, number) => {
      const direction = directionOf(paragraph) ?? layout;
      const linkStyle = {
        color: colors.action,
        fontFamily: fontFamily('SemiBold', direction === 'rtl' || layout === 'rtl'),
      };
      return (
        <AppText
          key={number}
          variant={variant}
          numberOfLines={most}
          align="own"
          direction={direction}
        >
          {partsOf(paragraph, { mentions, durationSec }).map((part, index) =>
            part.type === 'plain' ? (
              withTagsInOrder(part.text, direction)
            ) : (
              <Text
                key={index}
                role={onLink && 'link'}
                style={linkStyle}
                onPress={onLink && (() => onLink(part))}
              >
                {withTagsInOrder(part.text, direction)}
              </Text>
            ),
          )}
        </AppText>
      );
    });
}
