import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { MAX_PHOTO_COUNT, MAX_PHOTO_SIZE_BYTES } from '../../../domain/orders';
import type { SelectedPhoto } from '../../../infrastructure/adapters/supportAdapters';
import { Button } from '../../components/Button';
import { FieldError } from '../../components/TextField';
import { useRuntime } from '../../providers/RuntimeContext';
import { PhotoRow } from './PhotoRow';

export function PhotoField({ photos, onChange }: { photos: SelectedPhoto[]; onChange(photos: SelectedPhoto[]): void }) {
  const { t } = useTranslation();
  const { selectPhotos } = useRuntime().adapters.support;
  const [error, setError] = useState<string>();

  async function addFromLibrary() {
    try {
      const selectedPhotos = await selectPhotos(MAX_PHOTO_COUNT - photos.length);
      const acceptedPhotos = selectedPhotos.filter(photo => photo.sizeBytes <= MAX_PHOTO_SIZE_BYTES);
      // The picker of older Android versions ignores the count limit.
      const nextPhotos = [...photos, ...acceptedPhotos].slice(0, MAX_PHOTO_COUNT);
      const hasSkippedPhotos = nextPhotos.length < photos.length + selectedPhotos.length;
      setError(hasSkippedPhotos ? t('newOrder.photoLimits') : undefined);
      onChange(nextPhotos);
    } catch {
      setError(t('newOrder.libraryUnavailable'));
    }
  }

  return (
    <>
      <PhotoRow
        uris={photos.map(photo => photo.uri)}
        onRemove={removedIndex => onChange(photos.filter((_, index) => index !== removedIndex))}
      />
      {error && <FieldError message={error} />}
      {photos.length < MAX_PHOTO_COUNT && (
        <Button
          label={t('newOrder.addPhoto')}
          icon="camera-plus-outline"
          appearance="tinted"
          size="compact"
          onPress={addFromLibrary}
        />
      )}
    </>
  );
}
