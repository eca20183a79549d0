import type { MeetView } from '@tfr/rules';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ListRow, ScrollBody } from '../../components';
import { useAppNavigation } from '../../navigation/types';

const REPORTS = [
  ['MvpReport', 'star-outline'],
  ['MedalReport', 'medal-outline'],
  ['PodiumReport', 'podium-outline'],
  ['RecordReport', 'flash-outline'],
  ['SessionReport', 'list-outline'],
] as const;

export function ReportsTab({ view }: { view: MeetView }): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  return (
    <ScrollBody>
      {REPORTS.map(([route, icon]) => (
        <ListRow
          key={route}
          icon={icon}
          title={t(`reports.${route}.title`)}
          detail={t(`reports.${route}.hint`)}
          onPress={() => navigation.navigate(route, { meetId: view.meet.id })}
        />
      ))}
    </ScrollBody>
  );
}
