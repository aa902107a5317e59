import { useState } from 'react';
import { KeyboardAvoidingView, StatusBar, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Column } from '../../../../components';
import { colors, radii, spacing } from '../../../../theme';
import { useBackAction } from '../hooks/useBackAction';
import { useBroadcastTimeout } from '../hooks/useBroadcastTimeout';
import { useIsKeyboardOpen } from '../hooks/useIsKeyboardOpen';
import type { RoomProps } from '../types';
import { DeviceControls } from './DeviceControls';
import { RoomHeader } from './RoomHeader';
import { RoomNotices } from './RoomNotices';
import { RoomPanel } from './RoomPanel';
import { Stage } from './Stage';
import { ViewerControls } from './ViewerControls';

export function LiveView(props: RoomProps & { isReconnecting: boolean }) {
  const { isHost, localMedia } = props.session;
  const insets = useSafeAreaInsets();
  const isKeyboardOpen = useIsKeyboardOpen();
  const [isFullScreen, setIsFullScreen] = useState(false);
  const exitFullScreen = isFullScreen ? () => setIsFullScreen(false) : undefined;
  const safeArea = {
    paddingTop: insets.top,
    paddingRight: insets.right,
    paddingBottom: insets.bottom,
    paddingLeft: insets.left,
  };

  useBackAction(isHost, exitFullScreen);
  useBroadcastTimeout(props.session);

  return (
    <KeyboardAvoidingView behavior="padding" style={styles.screen}>
      {isFullScreen ? <StatusBar hidden /> : <RoomHeader {...props} />}
      <Column isFlexible style={isFullScreen ? safeArea : styles.stageArea}>
        <Stage {...props} onExitFullScreen={exitFullScreen} />
        <RoomNotices {...props} />
        {/* Hidden parts stay mounted, so they keep their state and still receive events. */}
        <View style={(isFullScreen || isKeyboardOpen) && styles.hidden}>
          {isHost ? (
            <DeviceControls localMedia={localMedia} canShareScreen />
          ) : (
            <ViewerControls {...props} onEnterFullScreen={() => setIsFullScreen(true)} />
          )}
        </View>
      </Column>
      <View
        style={[
          styles.panel,
          !isHost && styles.shortPanel,
          isKeyboardOpen && styles.tallPanel,
          isFullScreen && styles.hidden,
        ]}
      >
        <RoomPanel {...props} />
      </View>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.dark },
  stageArea: { paddingHorizontal: spacing.lg, paddingBottom: spacing.md },
  panel: {
    flex: 1,
    overflow: 'hidden',
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.page,
  },
  shortPanel: { flex: 0.65 },
  tallPanel: { flex: 2 },
  hidden: { display: 'none' },
});
