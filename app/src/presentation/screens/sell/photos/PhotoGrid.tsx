import { MAX_PHOTO_COUNT } from '@gareichi/core/listings/listingRules';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { clamp } from 'react-native-reanimated';
import { useSafeAreaFrame } from 'react-native-safe-area-context';
import type { PhotoView } from '../../../../domain/drafts/draftSelectors';
import { moveItem } from '../../../../domain/drafts/editDraft';
import { spacing } from '../../../theme/metrics';
import { AddPhotoTile } from './AddPhotoTile';
import { DraggableCell, type Point } from './DraggableCell';
import { PhotoTile } from './PhotoTile';

const COLUMN_COUNT = 3;
const CELL_GAP = spacing.sm;

interface PhotoGridProps {
  photos: PhotoView[];
  onAdd: () => void;
  onSelect: (index: number) => void;
  onDelete: (index: number) => void;
  onMove: (fromIndex: number, toIndex: number) => void;
}

export function PhotoGrid({
  photos,
  onAdd,
  onSelect,
  onDelete,
  onMove,
}: PhotoGridProps): ReactElement {
  const { width } = useSafeAreaFrame();
  const [draggedIndex, setDraggedIndex] = useState<number | null>(null);
  const [targetIndex, setTargetIndex] = useState(0);
  const cellPitch = (width - 2 * spacing.gutter + CELL_GAP) / COLUMN_COUNT;
  const remainingCount = MAX_PHOTO_COUNT - photos.length;
  const cellCount = remainingCount > 0 ? photos.length + 1 : photos.length;
  const rowCount = Math.ceil(cellCount / COLUMN_COUNT);
  const displayedPhotos =
    draggedIndex === null ? photos : moveItem(photos, draggedIndex, targetIndex);

  function getCellPosition(index: number): Point {
    return {
      x: (index % COLUMN_COUNT) * cellPitch,
      y: Math.floor(index / COLUMN_COUNT) * cellPitch,
    };
  }

  function findNearestIndex({ x, y }: Point): number {
    const column = clamp(Math.round(x / cellPitch), 0, COLUMN_COUNT - 1);
    const row = clamp(Math.round(y / cellPitch), 0, rowCount - 1);
    return Math.min(row * COLUMN_COUNT + column, photos.length - 1);
  }

  function handleDrag(index: number, position: Point): void {
    setDraggedIndex(index);
    setTargetIndex(findNearestIndex(position));
  }

  function handleDrop(index: number, position: Point | null): void {
    setDraggedIndex(null);
    const toIndex = position === null ? index : findNearestIndex(position);
    if (toIndex !== index) {
      onMove(index, toIndex);
    }
  }

  return (
    <View style={{ height: rowCount * cellPitch - CELL_GAP }}>
      {photos.map((photo, index) => (
        <DraggableCell
          key={photo.id}
          size={cellPitch - CELL_GAP}
          origin={getCellPosition(index)}
          position={getCellPosition(displayedPhotos.indexOf(photo))}
          onDrag={position => handleDrag(index, position)}
          onDrop={position => handleDrop(index, position)}
        >
          <PhotoTile
            photo={photo}
            index={displayedPhotos.indexOf(photo)}
            photoCount={photos.length}
            onPress={() => onSelect(index)}
            onDelete={() => onDelete(index)}
          />
        </DraggableCell>
      ))}
      {remainingCount > 0 && (
        <AddPhotoTile
          size={cellPitch - CELL_GAP}
          position={getCellPosition(photos.length)}
          remainingCount={remainingCount}
          onPress={onAdd}
        />
      )}
    </View>
  );
}
