import { useNavigation } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { ScheduleResponse } from '../../../domain/api';
import { MAX_RULE_COUNT } from '../../../domain/schedule';
import { createScheduleQuery } from '../../../infrastructure/services/internet.service';
import { AppText } from '../../components/AppText';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { MessageState } from '../../components/MessageState';
import { OfflineNote, QueryBoundary } from '../../components/QueryBoundary';
import { ScreenLayout } from '../../components/ScreenLayout';
import { ScreenScroll } from '../../components/ScreenScroll';
import { SectionHeading } from '../../components/SectionHeading';
import { ListSkeleton, SkeletonBlock } from '../../components/Skeleton';
import { SPACE } from '../../constants/layout';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useCanManageBilling, useUserQuery } from '../../hooks/useUser';
import { useRuntime } from '../../providers/RuntimeContext';
import { InternetStateCard } from './InternetStateCard';
import { RuleCard } from './RuleCard';
import { WeekChart } from './WeekChart';

export function InternetScheduleScreen() {
  const { t } = useTranslation();
  const scheduleQuery = useQuery(createScheduleQuery(useRuntime().api));
  const isRestricted = useUserQuery().data?.restrictedBilling;

  return (
    <ScreenLayout title={t('schedule.title')}>
      <QueryBoundary query={scheduleQuery} skeleton={<ScheduleSkeleton />}>
        {({ schedule, internet }) => (
          <ScreenScroll onRefresh={scheduleQuery.refetch}>
            <InternetStateCard state={internet} />
            {isRestricted ? (
              <Banner icon="lock-outline" tone="neutral" message={t('states.restricted')} />
            ) : (
              <OfflineNote />
            )}
            <RuleSections schedule={schedule} />
          </ScreenScroll>
        )}
      </QueryBoundary>
    </ScreenLayout>
  );
}

function RuleSections({ schedule }: { schedule: ScheduleResponse }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const canEdit = useCanManageBilling();
  const isOnline = useIsOnline();
  const isFull = schedule.rules.length >= MAX_RULE_COUNT;
  const addAction = {
    label: t('schedule.addRule'),
    isDisabled: !isOnline || isFull,
    onPress: () => navigation.navigate('ScheduleRule'),
  };

  if (schedule.rules.length === 0) {
    return (
      <MessageState
        icon="clock-outline"
        tone="accent"
        title={t('schedule.emptyTitle')}
        message={t('schedule.emptyMessage')}
      >
        {canEdit && <Button icon="plus" {...addAction} />}
      </MessageState>
    );
  }
  return (
    <>
      <View>
        <SectionHeading title={t('schedule.rules')} action={canEdit ? addAction : undefined} />
        <View style={styles.column}>
          {isFull && <Banner icon="information-outline" tone="neutral" message={t('schedule.full')} />}
          {schedule.rules.map(rule => (
            <RuleCard key={rule.id} rule={rule} isEditable={canEdit && isOnline} />
          ))}
        </View>
      </View>
      <View>
        <SectionHeading title={t('schedule.chart.title')} />
        <WeekChart schedule={schedule} />
      </View>
      <AppText variant="caption" color="secondary" isCentered>
        {t('schedule.footnote')}
      </AppText>
    </>
  );
}

function ScheduleSkeleton() {
  return (
    <>
      <ListSkeleton rowCount={1} />
      {[0, 1, 2].map(index => (
        <Card key={index} style={styles.column}>
          <SkeletonBlock width="45%" height={22} />
          <SkeletonBlock width="25%" height={12} />
          <SkeletonBlock height={32} />
        </Card>
      ))}
    </>
  );
}

const styles = StyleSheet.create({ column: { gap: SPACE.md } });
