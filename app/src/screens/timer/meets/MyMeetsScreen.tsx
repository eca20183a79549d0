import type { MeetSummary } from '@tfr/contract';
import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Button,
  EmptyState,
  ErrorState,
  List,
  LoadingState,
  MeetStatusBadge,
  Notice,
  Screen,
} from '../../../components';
import { useApiQuery } from '../../../hooks/useApiQuery';
import { useUnsentCount } from '../../../hooks/useOutbox';
import { useRowsLeftBehind } from '../../../hooks/useRowsLeftBehind';
import { useAppNavigation, type ScreenPropsOf } from '../../../navigation/types';
import { formatDays } from '../../../utils/dates';
import { dotted } from '../../../utils/wording';
import { ActionSheet, type Menu } from '../setup/ActionSheet';
import { MeetActDialog, type MeetAct } from '../setup/meet/MeetActDialog';
import { MenuRow } from '../setup/MenuRow';
import { TimerGate } from '../sign-in/TimerGate';
import { AccountMenu } from './AccountMenu';

function MeetRow({ meet, onMenu }: { meet: MeetSummary; onMenu: () => void }): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  return (
    <MenuRow
      lead={formatDays(meet.startDate, meet.endDate)}
      title={meet.name}
      detail={dotted(meet.venue, t(`common.level.${meet.level}`))}
      status={t(`common.meetStatus.${meet.status}`)}
      badge={<MeetStatusBadge status={meet.status} />}
      unsent={useUnsentCount(meet.id)}
      onPress={() => navigation.navigate('MeetSetup', { meetId: meet.id })}
      onMenu={onMenu}
    />
  );
}

function MyMeets({ passwordChanged }: { passwordChanged: boolean }): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { data, error, refetch } = useApiQuery('GET /timer/meets', {}, { offline: true });
  // A first mark changes a meet's status while this list is covered.
  useEffect(() => navigation.addListener('focus', () => void refetch()), [navigation, refetch]);
  const leftBehind = useRowsLeftBehind();
  const [menu, setMenu] = useState<Menu>();
  const [asked, setAsked] = useState<MeetAct>();
  const create = { label: t('setup.meet.new'), onPress: () => navigation.navigate('NewMeet') };

  function menuOf(meet: MeetSummary): Menu {
    const params = { meetId: meet.id };
    const isDraft = meet.status === 'draft';
    return {
      title: meet.name,
      actions: [
        isDraft && {
          label: t('myMeets.publish.label'),
          icon: 'megaphone-outline',
          onPress: () => setAsked({ act: 'publish', meet }),
        },
        {
          label: t('setup.meet.edit'),
          icon: 'create-outline',
          onPress: () => navigation.navigate('MeetDetails', params),
        },
        {
          label: t('myMeets.copy'),
          icon: 'copy-outline',
          onPress: () => navigation.navigate('CopyMeet', params),
        },
        isDraft && {
          label: t('myMeets.delete.label'),
          icon: 'trash-outline',
          onPress: () => setAsked({ act: 'delete', meet }),
        },
      ],
    };
  }

  return (
    <Screen title={t('myMeets.title')} actions={<AccountMenu />}>
      {data ? (
        <List
          data={data.meets}
          keyExtractor={(meet) => meet.id}
          header={
            <>
              {passwordChanged && <Notice tint="success" message={t('myMeets.password.changed')} />}
              {leftBehind.map((left) => (
                <Notice key={left.address} tint="warning" message={t('myMeets.leftBehind', { ...left })} />
              ))}
              {data.meets.length > 0 && <Button icon="add" {...create} />}
            </>
          }
          empty={
            <EmptyState
              icon="stopwatch-outline"
              title={t('myMeets.empty')}
              message={t('myMeets.emptyHint')}
              action={create}
            />
          }
          renderItem={({ item }) => <MeetRow meet={item} onMenu={() => setMenu(menuOf(item))} />}
        />
      ) : error ? (
        <ErrorState error={error} onRetry={refetch} />
      ) : (
        <LoadingState />
      )}
      <ActionSheet menu={menu} onClose={() => setMenu(undefined)} />
      {asked && <MeetActDialog {...asked} onClose={() => setAsked(undefined)} />}
    </Screen>
  );
}

export function MyMeetsScreen({ route }: ScreenPropsOf<'MyMeets'>): ReactElement {
  return (
    <TimerGate>
      <MyMeets passwordChanged={route.params?.done === 'password'} />
    </TimerGate>
  );
}
