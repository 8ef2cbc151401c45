import { useQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { MemberResponse } from '../../../domain/api';
import { formatPhone } from '../../../domain/phone';
import { createHouseholdQuery } from '../../../infrastructure/services/household.service';
import { Avatar } from '../../components/Avatar';
import { Badge } from '../../components/Badge';
import { Banner } from '../../components/Banner';
import { ListCard } from '../../components/Card';
import { ContractBoundary } from '../../components/ContractBoundary';
import { ListRow } from '../../components/ListRow';
import { OfflineNote, QueryBoundary } from '../../components/QueryBoundary';
import { ScreenLayout } from '../../components/ScreenLayout';
import { ScreenScroll } from '../../components/ScreenScroll';
import { SectionHeading } from '../../components/SectionHeading';
import { ListSkeleton } from '../../components/Skeleton';
import { useFormatters } from '../../hooks/useFormatters';
import { useSelectedContract, useUserQuery } from '../../hooks/useUser';
import type { ScreenProps } from '../../navigation/routes';
import { useRuntime } from '../../providers/RuntimeContext';
import { InviteMemberButton } from './InviteMemberButton';
import { LeaveHouseholdButton } from './LeaveHouseholdButton';
import { SentInvitationRow } from './SentInvitationRow';

export function HouseholdScreen({ navigation }: ScreenProps<'Household'>) {
  const { t } = useTranslation();
  const { formatFlat } = useFormatters();
  const userQuery = useUserQuery();
  const contract = useSelectedContract();
  const householdQuery = useQuery({ ...createHouseholdQuery(useRuntime().api), enabled: contract !== undefined });

  if (!contract) {
    return (
      <ScreenLayout title={t('profile.menu.Household')}>
        <ContractBoundary query={userQuery} skeleton={<ListSkeleton rowCount={3} />}>
          {() => null}
        </ContractBoundary>
      </ScreenLayout>
    );
  }
  const isHolder = contract.role === 'holder';
  return (
    <ScreenLayout
      title={t('profile.menu.Household')}
      subtitle={contract.addresses.map(formatFlat).join('; ')}
      footer={
        <>
          {isHolder ? <InviteMemberButton /> : <LeaveHouseholdButton accountId={contract.accountId} />}
          <OfflineNote />
        </>
      }
    >
      <QueryBoundary query={householdQuery} skeleton={<ListSkeleton rowCount={3} />}>
        {({ members, invitations }) => (
          <ScreenScroll onRefresh={householdQuery.refetch}>
            <ListCard>
              {members.map(member => (
                <HouseholdMemberRow
                  key={member.userId}
                  member={member}
                  onPress={
                    isHolder && member.role !== 'holder'
                      ? () => navigation.navigate('HouseholdMember', { userId: member.userId })
                      : undefined
                  }
                />
              ))}
            </ListCard>
            {invitations.length > 0 && (
              <View>
                <SectionHeading title={t('household.sent.heading')} />
                <ListCard>
                  {invitations.map(invitation => (
                    <SentInvitationRow key={invitation.id} invitation={invitation} />
                  ))}
                </ListCard>
              </View>
            )}
            <Banner icon="information-outline" tone="neutral" message={t(`household.notes.${contract.role}`)} />
          </ScreenScroll>
        )}
      </QueryBoundary>
    </ScreenLayout>
  );
}

function HouseholdMemberRow({ member, onPress }: { member: MemberResponse; onPress?(): void }) {
  const { t } = useTranslation();
  const isCurrentUser = useUserQuery().data?.id === member.userId;
  const phone = formatPhone(member.phone);
  const access = t(`household.access.${member.restrictedBilling ? 'restricted' : member.role}`);
  return (
    <ListRow
      title={member.name || phone}
      subtitle={member.name ? `${phone}\n${access}` : access}
      leading={<Avatar name={member.name} />}
      trailing={isCurrentUser ? <Badge label={t('household.you')} tone="primary" /> : undefined}
      onPress={onPress}
    />
  );
}
