import { Image } from 'expo-image';
import { useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, radius, space } from '../../constants/theme';
import { useAccount, useAppSelector } from '../../hooks/useAccount';
import { loadPhotoUri } from '../../lib/wear/photoFiles';
import { Icon, Text } from '../common';

export const THUMBNAIL_SIZE = 56;

interface PhotoProps {
  /** Undefined while loading, and null when unavailable. */
  uri: string | null | undefined;
  size: 'thumbnail' | 'full';
}

export function Photo({ uri, size }: PhotoProps) {
  return (
    <View style={[styles.frame, styles[size]]}>
      {uri ? (
        <Image
          source={uri}
          accessibilityLabel="Service photo"
          cachePolicy="memory"
          contentFit={size === 'full' ? 'contain' : 'cover'}
          style={StyleSheet.absoluteFill}
        />
      ) : (
        <Icon name={uri === null ? 'image-off-outline' : 'image-outline'} tone="secondary" />
      )}
      {uri === null && size === 'full' && <Text kind="detail">The photo loads once you are online.</Text>}
    </View>
  );
}

/** The photo of a saved record. A failed download is retried when the connection returns. */
export function StoredPhoto({ photoUrl, size }: { photoUrl: string; size: PhotoProps['size'] }) {
  const account = useAccount();
  const isOnline = useAppSelector((state) => state.sync.online);
  const [uri, setUri] = useState<string | null>();

  useEffect(() => {
    let isCurrent = true;
    void loadPhotoUri(account, photoUrl)
      .catch(() => null)
      .then((loadedUri) => isCurrent && setUri(loadedUri));
    return () => {
      isCurrent = false;
    };
  }, [account, photoUrl, isOnline]);

  return <Photo uri={uri} size={size} />;
}

const styles = StyleSheet.create({
  frame: {
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    overflow: 'hidden',
    backgroundColor: colors.raised,
    borderRadius: radius.tile,
  },
  thumbnail: { width: THUMBNAIL_SIZE, height: THUMBNAIL_SIZE },
  full: { width: '100%', aspectRatio: 4 / 3 },
});
