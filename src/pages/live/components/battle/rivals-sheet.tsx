import { battleFault } from '@cooking/core/battle';
import type { Live } from '@cooking/core/live';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useInviteToBattle } from '@/entities/battle';
import { useLives } from '@/entities/live';
import {
  AppText,
  Button,
  ErrorText,
  Notice,
  QueryState,
  RowsSkeleton,
  Sheet,
} from '@/shared/components';
import { space } from '@/shared/design';
import { describeCode, describeError, useText } from '@/shared/i18n';
import { PersonRow } from '@/widgets/person';

export function RivalsSheet({ live, onClose }: { live: Live; onClose: () => void }): ReactElement {
  const t = useText();
  const fault = battleFault([live]);
  return (
    <Sheet title={t('battle.choose')} onClose={onClose}>
      <AppText color="secondary">{fault ? describeCode(t, fault) : t('battle.rules')}</AppText>
      {!fault && <Rivals liveId={live.id} />}
    </Sheet>
  );
}

function Rivals({ liveId }: { liveId: string }): ReactElement {
  const t = useText();
  const lives = useLives();
  const invite = useInviteToBattle(liveId);
  const rivals = lives.data?.filter((live) => live.id !== liveId && !battleFault([live]));
  if (!rivals) return <QueryState query={lives} skeleton={<RowsSkeleton />} />;
  if (rivals.length === 0) {
    return (
      <Notice
        icon="flash-outline"
        title={t('battle.nobody')}
        hint={t('battle.nobodyHint')}
        action={{ label: t('feed.refresh'), onPress: () => lives.refetch() }}
      />
    );
  }
  return (
    <>
      {invite.error && <ErrorText>{describeError(t, invite.error)}</ErrorText>}
      <View style={{ marginHorizontal: -space.lg }}>
        {rivals.map(({ id, host, title }) => (
          <PersonRow
            key={id}
            person={host}
            detail={title}
            end={
              <Button
                compact
                label={t('battle.invite')}
                aria-label={t('battle.invitePerson', { name: host.displayName })}
                disabled={invite.isPending}
                onPress={() => invite.mutate(id)}
              />
            }
          />
        ))}
      </View>
    </>
  );
}
