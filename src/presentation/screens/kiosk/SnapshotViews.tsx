import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { useContainer } from '../../hooks/useContainer';

/** The video views that snapshots are taken from. The opaque screen drawn after them hides them. */
export function SnapshotViews() {
  const { kiosk, platform } = useContainer();
  const views = useStore(kiosk.snapshotStore, state => state.views);

  return views.map(({ alertId, stream, onFirstFrame }) => (
    <View key={alertId} aria-hidden style={styles.view}>
      <platform.VideoView stream={stream} onFirstFrame={onFirstFrame} />
    </View>
  ));
}

const styles = StyleSheet.create({
  // Frames rotate with the screen. A landscape view would crop a visitor's head from a portrait frame.
  view: { position: 'absolute', top: 0, left: 0, width: '50%', height: '50%' },
});
