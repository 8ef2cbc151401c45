import { StyleSheet, View } from 'react-native';
import { Card } from '../../components/Card';
import { SkeletonBlock } from '../../components/Skeleton';
import { CONTROL_HEIGHT, RADII, SPACE } from '../../constants/layout';

export function HomeSkeleton() {
  return (
    <>
      <Card hasPadding={false}>
        <SkeletonBlock aspectRatio={2} borderRadius={0} />
        <View style={styles.openButton}>
          <SkeletonBlock height={CONTROL_HEIGHT} />
        </View>
      </Card>
      <Card style={styles.balance}>
        <SkeletonBlock width="20%" height={12} />
        <SkeletonBlock width="40%" height={26} />
        <SkeletonBlock width="50%" height={12} />
      </Card>
      <View style={styles.tiles}>
        {[0, 1, 2].map(index => (
          <Card key={index} style={styles.tile}>
            <SkeletonBlock width={32} height={32} borderRadius={RADII.full} />
            <SkeletonBlock width="60%" height={14} />
            <SkeletonBlock width="85%" height={16} />
          </Card>
        ))}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  openButton: { padding: SPACE.md },
  balance: { gap: SPACE.sm },
  tiles: { flexDirection: 'row', gap: SPACE.sm },
  tile: { flex: 1, gap: SPACE.sm, padding: SPACE.md },
});
