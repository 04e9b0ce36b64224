import { memo, type ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { getTileFrame, TILE_GAP, type PhotoRow } from '@/domain/gridLayout';

import { PhotoTile, type PhotoTileProps } from './PhotoTile';

interface TileRowProps extends Omit<PhotoTileProps, 'photo' | 'frame'> {
  row: PhotoRow;
}

export const TileRow = memo(function TileRow({ row, ...tileProps }: TileRowProps): ReactElement {
  const { width } = useWindowDimensions();
  return (
    <View style={{ height: getTileFrame(row, 0, width).height + TILE_GAP }}>
      {row.photos.map((photo, index) => (
        // An index key lets a recycled row reuse its tiles.
        <PhotoTile
          key={index}
          photo={photo}
          frame={getTileFrame(row, index, width)}
          {...tileProps}
        />
      ))}
    </View>
  );
});
