import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { IntercomResponse } from '../../domain/api';
import { VIDEO_ASPECT_RATIO } from '../constants/layout';
import { useIntercomsQuery } from '../hooks/useIntercoms';
import { MessageState } from './MessageState';
import { QueryBoundary } from './QueryBoundary';
import { ScreenLayout } from './ScreenLayout';
import { ListSkeleton, SkeletonBlock } from './Skeleton';

interface DoorBoundaryProps {
  intercomId: string;
  /** The screen's title until the door has loaded. */
  title: string;
  children(intercom: IntercomResponse, refetchIntercom: () => void): ReactNode;
}

/** Loads one door for a whole screen, and replaces that screen if access to the door ends. */
export function DoorBoundary({ intercomId, title, children }: DoorBoundaryProps) {
  const { t } = useTranslation();
  const intercomsQuery = useIntercomsQuery();
  const intercom = intercomsQuery.data?.find(({ id }) => id === intercomId);

  if (intercom) {
    return children(intercom, () => intercomsQuery.refetch());
  }
  const skeleton = (
    <>
      <SkeletonBlock aspectRatio={VIDEO_ASPECT_RATIO} />
      <ListSkeleton hasPictures />
    </>
  );
  return (
    <ScreenLayout title={title}>
      <QueryBoundary query={intercomsQuery} skeleton={skeleton}>
        {() => (
          <MessageState
            icon="door-closed-lock"
            tone="neutral"
            title={t('intercom.missingDoorTitle')}
            message={t('intercom.missingDoorMessage')}
          />
        )}
      </QueryBoundary>
    </ScreenLayout>
  );
}
