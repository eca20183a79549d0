import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState, ErrorState, LoadingState, Screen } from '../../components';
import { useAppNavigation } from '../../navigation/types';
import { isNotFound } from '../../utils/errorMessage';

interface MeetPendingProps {
  title: string;
  error?: Error | null;
  onRetry?: () => unknown;
  /** The meet has loaded, but does not hold what the screen is about. */
  missing?: boolean;
}

/** What any screen of a meet shows until it has its data: loading, gone, or an error. */
export function MeetPending({ title, error, onRetry, missing = false }: MeetPendingProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const waiting = error && onRetry ? <ErrorState error={error} onRetry={onRetry} /> : <LoadingState />;
  return (
    <Screen title={title}>
      {missing || isNotFound(error) ? (
        <EmptyState
          icon="help-circle-outline"
          title={t('meet.missingTitle')}
          message={t('meet.missingHint')}
          action={{ label: t('meet.seeMeets'), onPress: () => navigation.popToTop() }}
        />
      ) : (
        waiting
      )}
    </Screen>
  );
}
