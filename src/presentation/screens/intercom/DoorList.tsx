import { useTranslation } from 'react-i18next';
import { SectionList, StyleSheet } from 'react-native';
import { groupBy } from '../../../domain/collections';
import { AppText } from '../../components/AppText';
import { ServiceRequiredState } from '../../components/ServiceRequiredState';
import { NoContractState } from '../../components/NoContractState';
import { QueryBoundary } from '../../components/QueryBoundary';
import { useScreenListProps } from '../../components/ScreenScroll';
import { SkeletonBlock } from '../../components/Skeleton';
import { SPACE } from '../../constants/layout';
import { useFormatters } from '../../hooks/useFormatters';
import { useIntercomsQuery } from '../../hooks/useIntercoms';
import { useUserQuery } from '../../hooks/useUser';
import { DoorCard, DoorCardSkeleton } from './DoorCard';

export function DoorList() {
  const { formatFlat } = useFormatters();
  const intercomsQuery = useIntercomsQuery();
  const listProps = useScreenListProps(intercomsQuery.refetch);

  return (
    <QueryBoundary query={intercomsQuery} skeleton={<DoorListSkeleton />}>
      {intercoms => (
        <SectionList
          {...listProps}
          sections={[...groupBy(intercoms, intercom => intercom.addressId)].map(([key, data]) => ({ key, data }))}
          stickySectionHeadersEnabled={false}
          renderSectionHeader={({ section }) => (
            <AppText role="heading" variant="labelStrong" color="secondary" style={styles.spacedItem}>
              {formatFlat(section.data[0].address)}
            </AppText>
          )}
          renderItem={({ item }) => <DoorCard intercom={item} style={styles.spacedItem} />}
          ListEmptyComponent={NoDoorsState}
        />
      )}
    </QueryBoundary>
  );
}

function NoDoorsState() {
  const { t } = useTranslation();
  const hasNoContract = useUserQuery().data?.accountId === null;
  return hasNoContract ? (
    <NoContractState />
  ) : (
    <ServiceRequiredState
      icon="doorbell-video"
      title={t('intercom.noDoorsTitle')}
      message={t('intercom.noDoorsMessage')}
    />
  );
}

function DoorListSkeleton() {
  return (
    <>
      <SkeletonBlock width={140} height={18} />
      <DoorCardSkeleton />
      <DoorCardSkeleton />
    </>
  );
}

const styles = StyleSheet.create({ spacedItem: { marginBottom: SPACE.md } });
