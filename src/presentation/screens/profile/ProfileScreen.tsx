import { useNavigation } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import type { PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { UserResponse } from '../../../domain/api';
import { createHomeQuery } from '../../../infrastructure/services/home.service';
import { AppText } from '../../components/AppText';
import { Badge } from '../../components/Badge';
import { Button } from '../../components/Button';
import { ListCard } from '../../components/Card';
import { ConfirmSheet } from '../../components/ConfirmSheet';
import { Icon, IconDisc, type TonedIcon } from '../../components/Icon';
import { IconButton } from '../../components/IconButton';
import { ListRow } from '../../components/ListRow';
import { PersonCard } from '../../components/PersonCard';
import { QueryBoundary } from '../../components/QueryBoundary';
import { ScreenLayout } from '../../components/ScreenLayout';
import { ScreenScroll } from '../../components/ScreenScroll';
import { ListSkeleton } from '../../components/Skeleton';
import { Touchable } from '../../components/Touchable';
import { SPACE } from '../../constants/layout';
import { useConfirmedAction } from '../../hooks/useConfirmedAction';
import { useIsLargeText } from '../../hooks/useFontScale';
import { useUserQuery } from '../../hooks/useUser';
import { useRuntime } from '../../providers/RuntimeContext';
import { CallReadinessBadge } from '../callCheck/CallReadinessBadge';

const MENU_ICONS = {
  Addresses: { name: 'map-marker-outline', tone: 'primary' },
  Household: { name: 'account-multiple-outline', tone: 'accent' },
  SavedCards: { name: 'credit-card-outline', tone: 'success' },
  Services: { name: 'view-grid-outline', tone: 'warning' },
  NotificationSettings: { name: 'bell-outline', tone: 'error' },
  CallCheck: { name: 'phone-ring-outline', tone: 'primary' },
  Appearance: { name: 'theme-light-dark', tone: 'neutral' },
  Devices: { name: 'cellphone', tone: 'accent' },
} satisfies Record<string, TonedIcon>;

export function ProfileScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const userQuery = useUserQuery();
  const home = useQuery(createHomeQuery(useRuntime().api)).data;
  const showPersonalDetails = () => navigation.navigate('PersonalDetails');

  return (
    <ScreenLayout
      title={t('tabs.Profile')}
      headerRight={
        <IconButton
          icon="pencil-outline"
          appearance="tinted"
          label={t('profile.details.title')}
          onPress={showPersonalDetails}
        />
      }
      // Signing out must stay possible when the profile cannot be loaded.
      footer={!userQuery.data && <SignOutButton />}
    >
      <QueryBoundary query={userQuery} skeleton={<ProfileSkeleton />}>
        {user => (
          <ScreenScroll onRefresh={userQuery.refetch}>
            <UserCard user={user} onPress={showPersonalDetails} />
            <ListCard>
              <MenuRow route="Addresses" />
              {user.accountId && <MenuRow route="Household" />}
              {home?.paymentsEnabled && <MenuRow route="SavedCards" />}
              {user.accountId && <MenuRow route="Services" />}
            </ListCard>
            <ListCard>
              <MenuRow route="NotificationSettings" />
              <MenuRow route="CallCheck">
                <CallReadinessBadge />
              </MenuRow>
              <MenuRow route="Appearance" />
              <MenuRow route="Devices" />
            </ListCard>
            <SignOutButton />
          </ScreenScroll>
        )}
      </QueryBoundary>
    </ScreenLayout>
  );
}

function UserCard({ user, onPress }: { user: UserResponse; onPress(): void }) {
  const { t } = useTranslation();
  const isBadgeInline = !useIsLargeText();
  const roleBadge = user.role && <Badge label={t(`household.roles.${user.role}`)} tone="primary" />;
  return (
    <Touchable accessibilityHint={t('profile.details.title')} onPress={onPress}>
      <PersonCard person={user} trailing={isBadgeInline && roleBadge}>
        {!user.name && (
          <AppText variant="labelStrong" color="primary">
            {t('profile.addName')}
          </AppText>
        )}
        {!isBadgeInline && <View style={styles.stackedBadge}>{roleBadge}</View>}
      </PersonCard>
    </Touchable>
  );
}

function MenuRow({ route, children }: PropsWithChildren<{ route: keyof typeof MENU_ICONS }>) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <ListRow
      title={t(`profile.menu.${route}`)}
      leading={<IconDisc {...MENU_ICONS[route]} size={32} />}
      trailing={
        <>
          {children}
          <Icon name="chevron-right" size={20} color="secondary" />
        </>
      }
      onPress={() => navigation.navigate(route)}
    />
  );
}

function SignOutButton() {
  const { t } = useTranslation();
  const { session } = useRuntime();
  const signOut = useConfirmedAction({ runAction: () => session.signOut() });
  return (
    <>
      <Button label={t('profile.signOut')} appearance="dangerTinted" size="compact" onPress={signOut.openSheet} />
      <ConfirmSheet
        {...signOut.sheetProps}
        title={t('profile.signOutTitle')}
        message={t('profile.signOutMessage')}
        confirmLabel={t('profile.signOut')}
      />
    </>
  );
}

function ProfileSkeleton() {
  return (
    <>
      <ListSkeleton rowCount={1} />
      <ListSkeleton />
      <ListSkeleton rowCount={3} />
    </>
  );
}

const styles = StyleSheet.create({ stackedBadge: { alignSelf: 'flex-start', marginTop: SPACE.xs } });
