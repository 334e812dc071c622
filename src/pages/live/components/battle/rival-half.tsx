import type { LiveCard } from '@cooking/core/live';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { useLive } from '@/entities/live';
import { shownData } from '@/shared/components';
import { describeError, useText } from '@/shared/i18n';
import { Placeholder } from '../room/remote-picture';

type RivalHalfProps = { liveId: string; pictureOf: (rival: LiveCard) => ReactNode };

export function RivalHalf({ liveId, pictureOf }: RivalHalfProps): ReactElement {
  const t = useText();
  const query = useLive(liveId);
  const rival = shownData(query);
  const reason = query.error ? describeError(t, query.error) : t('live.connecting');
  return (
    <View style={{ flex: 1 }}>
      {rival ? pictureOf(rival) : <Placeholder>{reason}</Placeholder>}
    </View>
  );
}
