import { roomSec } from '@cooking/core/editing';
import { POST_LIMITS } from '@cooking/core/post';
import type { PostDraft } from '@cooking/core/publishing';
import { useKeepAwake } from 'expo-keep-awake';
import { usePreventRemove } from 'expo-router/react-navigation';
import { useRef, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Viewfinder, type CameraHandle, type CameraStatus, type Facing } from '@/modules/camera';
import { IconButton } from '@/shared/components';
import { corners, space, stage } from '@/shared/design';
import { useText } from '@/shared/i18n';
import { goBack } from '@/shared/navigation';
import { useShooting, type Settings } from '../hooks/use-shooting';
import { CameraNotice } from './camera-notice';
import { CameraPicture } from './camera-picture';
import { SettingsRow } from './settings-row';
import { ShutterRow } from './shutter-row';
import { StylePanel } from './style-panel';
import { Tally } from './tally';
import { Tools } from './tools';
import { UnkeptNotice } from './unkept-notice';
import { UnseenLook } from './unseen-look';

/** The viewfinder with everything around it. */
export function Studio({ draft }: { draft: PostDraft }): ReactElement {
  const t = useText();
  const insets = useSafeAreaInsets();
  const { project } = draft;
  const camera = useRef<CameraHandle>(null);
  const [status, setStatus] = useState<CameraStatus>('starting');
  const [facing, setFacing] = useState<Facing>(project.remix ? 'front' : 'back');
  const [styling, setStyling] = useState(false);
  const [tries, setTries] = useState(0);
  const [settings, setSettings] = useState<Settings>({
    filming: project.photos.length === 0,
    speed: 1,
    countdownSec: 0,
  });
  const shooting = useShooting(draft, settings, camera);

  const { filming, speed } = settings;
  const { phase } = shooting;
  const idle = phase.name === 'idle';
  const recording = phase.name === 'recording';
  const full = filming
    ? roomSec(project.clips, speed) === 0
    : project.photos.length >= POST_LIMITS.photos;
  const change = (changes: Partial<Settings>): void => setSettings({ ...settings, ...changes });
  // A screen that locked would end the recording.
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });
  // Going back would lose the clip, so it ends the clip instead.
  usePreventRemove(recording, shooting.pressShutter);

  return (
    <View
      style={[styles.screen, { paddingTop: insets.top, paddingBottom: insets.bottom + space.md }]}
    >
      <View style={styles.bar}>
        <IconButton icon="close" label={t('common.close')} disabled={!idle} onPress={goBack} />
        <Tools
          settings={settings}
          disabled={!idle}
          onChange={change}
          onStyle={() => setStyling(!styling)}
          onFlip={() => setFacing(facing === 'back' ? 'front' : 'back')}
        />
      </View>
      <View style={styles.picture}>
        <CameraPicture draft={draft} settings={settings} shooting={shooting}>
          <Viewfinder
            key={`${tries} ${filming}`}
            ref={camera}
            facing={facing}
            filming={filming}
            look={project}
            keyColour={project.remix?.mode === 'greenscreen' ? project.remix.keyColour : null}
            onStatus={setStatus}
          />
        </CameraPicture>
        <CameraNotice status={status} onRetry={() => setTries(tries + 1)} />
      </View>
      <UnseenLook look={project} />
      {styling && <StylePanel draft={draft} filming={filming} onClose={() => setStyling(false)} />}
      {phase.name === 'unkept' && (
        <UnkeptNotice onRetry={() => shooting.keep(phase.uris)} onDiscard={shooting.discard} />
      )}
      {!styling && phase.name !== 'unkept' && (
        <>
          <Tally project={project} settings={settings} recording={recording} />
          <SettingsRow project={project} settings={settings} disabled={!idle} onChange={change} />
          <ShutterRow
            draft={draft}
            shooting={shooting}
            filming={filming}
            ready={status === 'ready'}
            full={full}
          />
        </>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: stage.backdrop },
  bar: { flexDirection: 'row', justifyContent: 'space-between', padding: space.xs },
  picture: { flex: 1, overflow: 'hidden', borderRadius: corners.sheet },
});
