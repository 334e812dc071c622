import { activityFilterSchema, type ActivityFilter } from '@cooking/core/notification';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Chip } from '@/shared/components';
import { space } from '@/shared/design';
import { useText } from '@/shared/i18n';
import { ChipStrip } from '@/widgets/comment-thread';

type ActivityFiltersProps = {
  chosen: ActivityFilter | null;
  onChoose: (filter: ActivityFilter | null) => void;
};

export function ActivityFilters({ chosen, onChoose }: ActivityFiltersProps): ReactElement {
  const t = useText();
  return (
    <View
      role="radiogroup"
      aria-label={t('notification.tab-activity')}
      style={{ paddingTop: space.sm }}
    >
      <ChipStrip>
        {[null, ...activityFilterSchema.options].map((filter) => (
          <Chip
            key={filter ?? 'all'}
            role="radio"
            label={t(filter ? `notification.topic-${filter}` : 'notification.all')}
            selected={filter === chosen}
            onPress={() => onChoose(filter)}
          />
        ))}
      </ChipStrip>
    </View>
  );
}
