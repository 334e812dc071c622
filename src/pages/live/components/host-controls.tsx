import type { Live } from '@cooking/core/live';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { ShownBattle } from '@/entities/battle';
import type { Camera } from '@/modules/live-transport';
import { IconButton } from '@/shared/components';
import { space, stage } from '@/shared/design';
import { useText } from '@/shared/i18n';
import { FlipButton } from '@/widgets/live-camera';
import { MuteButton } from '@/widgets/video-controls';
import { BattleButton } from './battle/battle-button';

type HostControlsProps = { live: Live; camera: Camera; battle: ShownBattle | null };

export function HostControls({ live, camera, battle }: HostControlsProps): ReactElement {
  const t = useText();
  return (
    <View style={{ flexDirection: 'row', gap: space.sm }}>
      <FlipButton camera={camera} />
      <IconButton
        icon={camera.isHeard ? 'mic-outline' : 'mic-off'}
        color={camera.isHeard ? 'text' : 'error'}
        label={t(camera.isHeard ? 'live.microphoneOff' : 'live.microphoneOn')}
        style={{ backgroundColor: stage.scrim }}
        onPress={() => camera.setIsHeard(!camera.isHeard)}
      />
      {battle?.phase === 'active' && <MuteButton />}
      <BattleButton live={live} battle={battle} />
    </View>
  );
}
