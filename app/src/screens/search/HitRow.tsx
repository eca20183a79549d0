import { athleteName } from '@tfr/rules';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { EventStatusBadge, ListRow, SchoolMark } from '../../components';
import { useAppNavigation } from '../../navigation/types';
import { formatDays } from '../../utils/dates';
import { dotted, eventTitle, sentence, unbroken } from '../../utils/wording';
import type { HitItem } from './hits';

export function HitRow({ type, hit }: HitItem): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { id, meetId, meet } = hit;
  const where = meet && dotted(meet.name, unbroken(formatDays(meet.startDate, meet.startDate)));

  function open(): void {
    Keyboard.dismiss();
    if (type === 'events') navigation.navigate('EventResults', { meetId, eventId: id });
    else if (type === 'athletes') navigation.navigate('Athlete', { meetId, athleteId: id });
    else navigation.navigate('School', { meetId, schoolId: id });
  }

  if (type === 'events') {
    const title = eventTitle(hit, t);
    return (
      <ListRow
        title={title}
        detail={where}
        label={sentence(title, where, t(`common.eventStatus.${hit.status}`))}
        trailing={<EventStatusBadge status={hit.status} />}
        onPress={open}
      />
    );
  }
  if (type === 'athletes') {
    const title = athleteName(hit);
    const school = dotted(hit.schoolName, hit.grade);
    const detail = where ? `${school}\n${where}` : school;
    return <ListRow title={title} detail={detail} label={sentence(title, school, where)} onPress={open} />;
  }
  return (
    <ListRow
      title={hit.name}
      detail={where}
      label={sentence(hit.name, where)}
      leading={<SchoolMark colour={hit.colour} />}
      onPress={open}
    />
  );
}
