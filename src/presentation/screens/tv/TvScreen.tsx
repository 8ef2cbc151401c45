import { useQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { FlatList } from 'react-native';
import { createChannelsQuery } from '../../../infrastructure/services/city.service';
import { ListCardItem } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { ListRow } from '../../components/ListRow';
import { MessageState } from '../../components/MessageState';
import { OfflineNote, QueryBoundary } from '../../components/QueryBoundary';
import { ScreenLayout } from '../../components/ScreenLayout';
import { useScreenListProps } from '../../components/ScreenScroll';
import { ListSkeleton } from '../../components/Skeleton';
import { LIST_WINDOW_SIZE } from '../../constants/layout';
import { useIsOnline } from '../../hooks/useIsOnline';
import type { ScreenProps } from '../../navigation/routes';
import { useRuntime } from '../../providers/RuntimeContext';
import { ChannelLogo } from './ChannelLogo';

export function TvScreen({ navigation }: ScreenProps<'Tv'>) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const channelsQuery = useQuery(createChannelsQuery(useRuntime().api));
  const listProps = useScreenListProps(channelsQuery.refetch);

  return (
    <ScreenLayout
      title={t('tv.title')}
      subtitle={t('tv.subtitle')}
      footer={!isOnline && <OfflineNote message={t('tv.offlineNote')} />}
    >
      <QueryBoundary query={channelsQuery} skeleton={<ListSkeleton rowCount={7} hasPictures />}>
        {channels => (
          <FlatList
            {...listProps}
            data={channels}
            windowSize={LIST_WINDOW_SIZE}
            ListEmptyComponent={
              <MessageState icon="television-off" title={t('tv.emptyTitle')} message={t('tv.emptyMessage')} />
            }
            renderItem={({ item: channel, index }) => (
              <ListCardItem index={index} itemCount={channels.length}>
                <ListRow
                  title={channel.name}
                  subtitle={channel.category ?? undefined}
                  leading={<ChannelLogo channel={channel} />}
                  trailing={<Icon name="play-circle" size={30} color={isOnline ? 'primary' : 'secondary'} />}
                  isDisabled={!isOnline}
                  onPress={() => navigation.navigate('TvPlayer', { channelId: channel.id })}
                />
              </ListCardItem>
            )}
          />
        )}
      </QueryBoundary>
    </ScreenLayout>
  );
}
