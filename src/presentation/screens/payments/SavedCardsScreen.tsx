import { useQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import type { SavedCardResponse } from '../../../domain/api';
import { createSavedCardsQuery, deleteSavedCard } from '../../../infrastructure/services/payments.service';
import { Banner } from '../../components/Banner';
import { ListCard } from '../../components/Card';
import { ConfirmSheet } from '../../components/ConfirmSheet';
import { IconDisc } from '../../components/Icon';
import { IconButton } from '../../components/IconButton';
import { ListRow } from '../../components/ListRow';
import { MessageState } from '../../components/MessageState';
import { OfflineNote, QueryBoundary } from '../../components/QueryBoundary';
import { ScreenLayout } from '../../components/ScreenLayout';
import { ScreenScroll } from '../../components/ScreenScroll';
import { ListSkeleton } from '../../components/Skeleton';
import { useConfirmedAction } from '../../hooks/useConfirmedAction';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useRuntime } from '../../providers/RuntimeContext';
import { CARD_TONES } from './appearance';
import { usePaymentTexts } from './usePaymentTexts';

export function SavedCardsScreen() {
  const { t } = useTranslation();
  const cardsQuery = useQuery(createSavedCardsQuery(useRuntime().api));

  return (
    <ScreenLayout title={t('cards.title')}>
      <QueryBoundary query={cardsQuery} skeleton={<ListSkeleton rowCount={2} />}>
        {cards => (
          <ScreenScroll onRefresh={cardsQuery.refetch}>
            {cards.length > 0 ? (
              <>
                <ListCard>
                  {cards.map(card => (
                    <SavedCardRow key={card.id} card={card} refetchCards={cardsQuery.refetch} />
                  ))}
                </ListCard>
                <Banner icon="shield-check-outline" tone="neutral" message={t('cards.note')} />
                <OfflineNote />
              </>
            ) : (
              <MessageState
                icon="credit-card-outline"
                title={t('cards.emptyTitle')}
                message={t('cards.emptyMessage')}
              />
            )}
          </ScreenScroll>
        )}
      </QueryBoundary>
    </ScreenLayout>
  );
}

function SavedCardRow({ card, refetchCards }: { card: SavedCardResponse; refetchCards(): Promise<unknown> }) {
  const { t } = useTranslation();
  const { api } = useRuntime();
  const isOnline = useIsOnline();
  const name = usePaymentTexts().describeCard(card);
  const deletion = useConfirmedAction({
    runAction: () => deleteSavedCard(api, card.id),
    refreshData: refetchCards,
    successMessage: t('cards.removed'),
  });

  return (
    <>
      <ListRow
        title={name}
        leading={<IconDisc name="credit-card-outline" tone={CARD_TONES[card.cardBrand]} />}
        trailing={
          <IconButton
            icon="trash-can-outline"
            color="secondary"
            label={t('cards.removeLabel', { name })}
            isDisabled={!isOnline}
            onPress={deletion.openSheet}
          />
        }
      />
      <ConfirmSheet
        {...deletion.sheetProps}
        title={t('cards.removeTitle', { name })}
        message={t('cards.removeMessage')}
        confirmLabel={t('cards.remove')}
      />
    </>
  );
}
