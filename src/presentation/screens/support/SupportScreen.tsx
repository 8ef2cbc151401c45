import { useTranslation } from 'react-i18next';
import { Badge } from '../../components/Badge';
import { QueryBoundary } from '../../components/QueryBoundary';
import { ScreenLayout } from '../../components/ScreenLayout';
import { SegmentedControl } from '../../components/SegmentedControl';
import { useUserQuery } from '../../hooks/useUser';
import type { TabScreenProps } from '../../navigation/routes';
import { OrderList } from '../orders/OrderList';
import { CallSupportButton } from './CallSupportButton';
import { ChatSection, ChatSkeleton } from './ChatSection';
import { useChatOutbox } from './useChatOutbox';

export function SupportScreen({ route, navigation }: TabScreenProps<'Support'>) {
  const { t } = useTranslation();
  const userQuery = useUserQuery();
  const supportPhone = userQuery.data?.supportPhone;
  const selectedSection = route.params?.section ?? 'chat';

  return (
    <ScreenLayout
      title={t('tabs.Support')}
      headerRight={
        <>
          <Badge label={t('support.alwaysOpen')} tone="success" />
          {supportPhone ? <CallSupportButton phone={supportPhone} /> : null}
        </>
      }
      headerBottom={
        <SegmentedControl
          value={selectedSection}
          onChange={section => navigation.setParams({ section })}
          options={[
            { value: 'chat', label: t('support.chat') },
            { value: 'orders', label: t('support.orders') },
          ]}
        />
      }
    >
      {userQuery.data ? (
        <SupportSection section={selectedSection} userId={userQuery.data.id} />
      ) : (
        <QueryBoundary query={userQuery} skeleton={<ChatSkeleton />}>
          {() => null}
        </QueryBoundary>
      )}
    </ScreenLayout>
  );
}

/** Owns the outbox, so that sending goes on while the orders are shown. */
function SupportSection({ section, userId }: { section: 'chat' | 'orders'; userId: string }) {
  const outbox = useChatOutbox(userId);
  return section === 'chat' ? <ChatSection outbox={outbox} /> : <OrderList />;
}
