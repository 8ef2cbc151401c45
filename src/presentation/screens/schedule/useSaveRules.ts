import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import type { RuleDraft } from '../../../domain/schedule';
import { saveRules } from '../../../infrastructure/services/internet.service';
import { showToast } from '../../components/toasts';
import { useRuntime } from '../../providers/RuntimeContext';

/** Saves the rules that `changeRules` makes from the current ones and the mutation's argument. */
export function useSaveRules<Change>(changeRules: (rules: RuleDraft[], change: Change) => RuleDraft[]) {
  const { t } = useTranslation();
  const { api, queryClient } = useRuntime();
  return useMutation({
    // Saves in one scope run in turn, so that each starts from the previous one's revision.
    scope: { id: 'schedule' },
    mutationFn: (change: Change) => saveRules(api, queryClient, rules => changeRules(rules, change)),
    onSuccess({ hasMergedRules }) {
      if (hasMergedRules) {
        showToast({
          title: t('schedule.mergedTitle'),
          message: t('schedule.mergedMessage'),
          icon: 'call-merge',
          tone: 'primary',
        });
      }
    },
  });
}
