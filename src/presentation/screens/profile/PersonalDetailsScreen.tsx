import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { hasErrorCode, toRequestError } from '../../../data/requestError';
import { formatPhone } from '../../../domain/phone';
import { deleteProfile, updateProfile } from '../../../infrastructure/services/profile.service';
import { createUserQuery } from '../../../infrastructure/services/user.service';
import { Button } from '../../components/Button';
import { ListCard } from '../../components/Card';
import { ConfirmSheet } from '../../components/ConfirmSheet';
import { IconDisc } from '../../components/Icon';
import { ListRow } from '../../components/ListRow';
import { OfflineNote, QueryBoundary } from '../../components/QueryBoundary';
import { ScreenLayout } from '../../components/ScreenLayout';
import { ScreenScroll } from '../../components/ScreenScroll';
import { FormSkeleton } from '../../components/Skeleton';
import { TextField } from '../../components/TextField';
import { showErrorToast, showToast } from '../../components/toasts';
import { UnsavedChangesSheet } from '../../components/UnsavedChangesSheet';
import { useConfirmedAction } from '../../hooks/useConfirmedAction';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useUserQuery } from '../../hooks/useUser';
import { useCloseScreen } from '../../navigation/useCloseScreen';
import { useRuntime } from '../../providers/RuntimeContext';

const MAX_NAME_LENGTH = 100;
const MAX_EMAIL_LENGTH = 254;

type FieldName = 'name' | 'email';

function isFieldInvalid(error: unknown, field: FieldName): boolean {
  return Object.keys(toRequestError(error).details.fields ?? {}).includes(`body.${field}`);
}

export function PersonalDetailsScreen() {
  const { t } = useTranslation();
  const { api, queryClient } = useRuntime();
  const closeScreen = useCloseScreen();
  const isOnline = useIsOnline();
  const userQuery = useUserQuery();
  const [changes, setChanges] = useState<Partial<Record<FieldName, string>>>({});
  const hasChanges = Object.values(changes).some(text => text !== undefined);
  const saveMutation = useMutation({
    mutationFn: () => updateProfile(api, changes),
    async onSuccess() {
      await queryClient.invalidateQueries(createUserQuery(api));
      showToast({ title: t('profile.details.saved') });
    },
    onError: error => hasErrorCode(error, 'validation_failed') || showErrorToast(error),
  });

  function getFieldProps(field: FieldName, savedText: string) {
    return {
      label: t(`profile.details.${field}`),
      value: changes[field] ?? savedText,
      error: isFieldInvalid(saveMutation.error, field) ? t(`profile.details.${field}Invalid`) : undefined,
      readOnly: saveMutation.isPending,
      onChangeText(text: string) {
        saveMutation.reset();
        setChanges(current => ({ ...current, [field]: text === savedText ? undefined : text }));
      },
    };
  }

  return (
    <ScreenLayout
      title={t('profile.details.title')}
      footer={
        <>
          <Button
            label={t('common.save')}
            isDisabled={!isOnline || !hasChanges}
            isPending={saveMutation.isPending}
            onPress={() => saveMutation.mutate(undefined, { onSuccess: closeScreen })}
          />
          <OfflineNote />
        </>
      }
    >
      <QueryBoundary query={userQuery} skeleton={<FormSkeleton fieldCount={2} />}>
        {user => (
          <ScreenScroll>
            <TextField
              {...getFieldProps('name', user.name)}
              placeholder={t('profile.details.namePlaceholder')}
              maxLength={MAX_NAME_LENGTH}
              autoComplete="name"
              autoCapitalize="words"
            />
            <TextField
              {...getFieldProps('email', user.email ?? '')}
              placeholder="name@example.com"
              maxLength={MAX_EMAIL_LENGTH}
              keyboardType="email-address"
              autoComplete="email"
              autoCapitalize="none"
              autoCorrect={false}
            />
            <ListCard>
              <ListRow
                title={formatPhone(user.phone)}
                subtitle={t('profile.details.phoneNote')}
                leading={<IconDisc name="phone-outline" tone="neutral" />}
              />
              <DeleteProfileRow />
            </ListCard>
          </ScreenScroll>
        )}
      </QueryBoundary>
      <UnsavedChangesSheet hasChanges={hasChanges && (saveMutation.isIdle || saveMutation.isError)} />
    </ScreenLayout>
  );
}

function DeleteProfileRow() {
  const { t } = useTranslation();
  const { api, session } = useRuntime();
  const deletion = useConfirmedAction({
    runAction: () => deleteProfile(api, session),
    successMessage: t('profile.deletion.done'),
  });
  return (
    <>
      <ListRow
        title={t('profile.deletion.action')}
        subtitle={t('profile.deletion.note')}
        leading={<IconDisc name="trash-can-outline" tone="error" />}
        isDisabled={!useIsOnline()}
        onPress={deletion.openSheet}
      />
      <ConfirmSheet
        {...deletion.sheetProps}
        title={t('profile.deletion.title')}
        message={t('profile.deletion.message')}
        confirmLabel={t('profile.deletion.action')}
      />
    </>
  );
}
