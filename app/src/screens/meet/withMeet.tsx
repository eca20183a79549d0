import type { MeetView } from '@tfr/rules';
import type { ComponentType, FunctionComponent, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useMeet } from '../../hooks/useMeet';
import { MeetPending } from './MeetPending';

type ScreenOf<Params> = FunctionComponent<{ route: { params: Params } }>;

/** Makes a screen of a body that needs its meet: the body is drawn once the meet is in, and stays live. */
export function withMeet<Params extends { meetId: string }>(
  Body: ComponentType<Params & { view: MeetView }>,
): ScreenOf<Params> {
  return function MeetScreen({ route: { params } }): ReactElement {
    const { t } = useTranslation();
    const { snapshot, error, refetch } = useMeet(params.meetId);
    if (!snapshot) return <MeetPending title={t('meet.title')} error={error} onRetry={refetch} />;
    return <Body key={params.meetId} {...params} view={snapshot} />;
  };
}
