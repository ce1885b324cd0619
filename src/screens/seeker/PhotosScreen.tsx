import { useState, type ReactElement } from 'react';
import { Image } from 'react-native';
import { Gallery } from 'react-native-zoom-toolkit';
import Column from '../../components/kit/Column';
import DarkPage from '../../components/kit/DarkPage';
import { useMediaUrl } from '../../hooks/useMediaUrl';
import { useSize } from '../../hooks/useSize';
import type { ScreenProps } from '../../navigation/routes';

export default function PhotosScreen({ route, navigation }: ScreenProps<'Photos'>): ReactElement {
  const { paths, index } = route.params;
  const urlOf = useMediaUrl();
  const [shown, setShown] = useState(index);
  const [size, onLayout] = useSize();
  return (
    <DarkPage title={`${shown + 1} / ${paths.length}`} onClose={navigation.goBack}>
      <Column fill testID="zoom" onLayout={onLayout}>
        <Gallery
          data={paths}
          initialIndex={index}
          onIndexChange={setShown}
          onSwipe={direction => direction === 'down' && navigation.goBack()}
          renderItem={path => (
            <Image aria-hidden source={{ uri: urlOf(path) }} resizeMode="contain" style={size} />
          )}
        />
      </Column>
    </DarkPage>
  );
}
