import { useQuery } from '@tanstack/react-query';
import { useDeferredValue, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, TextInput, View } from 'react-native';
import { searchCameras } from '../../../domain/cityCameras';
import { createCityCamerasQuery } from '../../../infrastructure/services/city.service';
import { Icon } from '../../components/Icon';
import { IconButton } from '../../components/IconButton';
import { MessageState } from '../../components/MessageState';
import { OfflineNote, QueryBoundary } from '../../components/QueryBoundary';
import { ScreenLayout } from '../../components/ScreenLayout';
import { ScreenScroll } from '../../components/ScreenScroll';
import { useInputProps } from '../../components/TextField';
import { MIN_TOUCH_SIZE, SPACE } from '../../constants/layout';
import { useIsOnline } from '../../hooks/useIsOnline';
import type { ScreenProps } from '../../navigation/routes';
import { useRuntime } from '../../providers/RuntimeContext';
import { CameraGrid, CameraGridSkeleton } from './CameraGrid';

export function CityCamerasScreen({ navigation }: ScreenProps<'CityCameras'>) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const camerasQuery = useQuery(createCityCamerasQuery(useRuntime().api));
  const [searchText, setSearchText] = useState('');
  const deferredText = useDeferredValue(searchText);
  const matches = useMemo(
    () => searchCameras(camerasQuery.data ?? [], deferredText),
    [camerasQuery.data, deferredText],
  );
  const isCityEmpty = camerasQuery.data?.length === 0;

  return (
    <ScreenLayout
      title={t('cityCameras.title')}
      headerBottom={!isCityEmpty && <CameraSearchField value={searchText} onChange={setSearchText} />}
      footer={!isOnline && <OfflineNote message={t('tv.offlineNote')} />}
    >
      <QueryBoundary query={camerasQuery} skeleton={<CameraGridSkeleton />}>
        {() =>
          matches.length > 0 ? (
            <CameraGrid
              cameras={matches}
              onCameraPress={cameraId => navigation.navigate('CityCamera', { cameraId })}
              onRefresh={camerasQuery.refetch}
            />
          ) : (
            <ScreenScroll onRefresh={camerasQuery.refetch}>
              <MessageState
                icon={isCityEmpty ? 'cctv' : 'magnify'}
                title={t(isCityEmpty ? 'cityCameras.emptyTitle' : 'cityCameras.noMatchTitle')}
                message={t(isCityEmpty ? 'cityCameras.emptyMessage' : 'cityCameras.noMatchMessage')}
              />
            </ScreenScroll>
          )
        }
      </QueryBoundary>
    </ScreenLayout>
  );
}

function CameraSearchField({ value, onChange }: { value: string; onChange(text: string): void }) {
  const { t } = useTranslation();
  const inputProps = useInputProps(false);
  return (
    <View style={styles.field}>
      <TextInput
        {...inputProps}
        role="searchbox"
        aria-label={t('cityCameras.search')}
        placeholder={t('cityCameras.search')}
        returnKeyType="search"
        autoCorrect={false}
        value={value}
        onChangeText={onChange}
        style={[inputProps.style, styles.input]}
      />
      <View style={styles.searchIcon}>
        <Icon name="magnify" size={22} color="secondary" />
      </View>
      {value ? (
        <IconButton
          icon="close"
          color="secondary"
          label={t('cityCameras.clearSearch')}
          onPress={() => onChange('')}
          style={styles.clearButton}
        />
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { justifyContent: 'center' },
  input: { minHeight: MIN_TOUCH_SIZE, paddingHorizontal: MIN_TOUCH_SIZE, paddingVertical: SPACE.sm },
  searchIcon: { position: 'absolute', left: SPACE.md, pointerEvents: 'none' },
  clearButton: { position: 'absolute', right: 0 },
});
