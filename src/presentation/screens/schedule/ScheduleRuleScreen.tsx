import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { hasSameDaysAndTimes, upsertRule, WEEKDAYS, type RuleDraft } from '../../../domain/schedule';
import { Button } from '../../components/Button';
import { ConfirmSheet } from '../../components/ConfirmSheet';
import { IconButton } from '../../components/IconButton';
import { OfflineNote } from '../../components/QueryBoundary';
import { ScreenLayout } from '../../components/ScreenLayout';
import { ScreenScroll } from '../../components/ScreenScroll';
import { UnsavedChangesSheet } from '../../components/UnsavedChangesSheet';
import { useIsOnline } from '../../hooks/useIsOnline';
import type { ScreenProps } from '../../navigation/routes';
import { useCloseScreen } from '../../navigation/useCloseScreen';
import { RuleFields } from './RuleFields';
import { useSaveRules } from './useSaveRules';

const NEW_RULE: RuleDraft = { days: WEEKDAYS, start: '22:00', end: '07:00', enabled: true };

export function ScheduleRuleScreen({ route }: ScreenProps<'ScheduleRule'>) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const savedRule = route.params?.rule;
  const initialRule = savedRule ?? NEW_RULE;
  const [draft, setDraft] = useState(initialRule);
  const [isConfirmingDeletion, setIsConfirmingDeletion] = useState(false);
  const saveMutation = useSaveRules(upsertRule);
  const deleteMutation = useSaveRules<void>(rules => rules.filter(rule => rule.id !== draft.id));
  const closeOnSuccess = { onSuccess: useCloseScreen() };
  const isSubmitted = [saveMutation, deleteMutation].some(mutation => mutation.isPending || mutation.isSuccess);

  return (
    <ScreenLayout
      title={t(savedRule ? 'schedule.editRule' : 'schedule.newRule')}
      headerRight={
        savedRule && (
          <IconButton
            icon="trash-can-outline"
            color="error"
            label={t('schedule.deleteRule')}
            isDisabled={!isOnline}
            onPress={() => setIsConfirmingDeletion(true)}
          />
        )
      }
      footer={
        <>
          <Button
            label={t('common.save')}
            isDisabled={!isOnline || draft.start === draft.end || draft.days.length === 0}
            isPending={saveMutation.isPending}
            onPress={() => saveMutation.mutate(draft, closeOnSuccess)}
          />
          <OfflineNote />
        </>
      }
    >
      <ScreenScroll>
        <RuleFields draft={draft} onChange={changes => setDraft({ ...draft, ...changes })} />
      </ScreenScroll>
      {savedRule && (
        <ConfirmSheet
          isOpen={isConfirmingDeletion}
          onClose={() => setIsConfirmingDeletion(false)}
          title={t('schedule.deleteTitle')}
          message={t('schedule.deleteMessage', { start: savedRule.start, end: savedRule.end })}
          confirmLabel={t('schedule.deleteConfirm')}
          isDestructive
          isPending={deleteMutation.isPending}
          onConfirm={() => deleteMutation.mutate(undefined, closeOnSuccess)}
        />
      )}
      <UnsavedChangesSheet hasChanges={!isSubmitted && !hasSameDaysAndTimes(draft, initialRule)} />
    </ScreenLayout>
  );
}
