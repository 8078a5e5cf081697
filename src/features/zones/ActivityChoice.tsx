import { useTranslation } from 'react-i18next';

import { ChoiceChips } from '../../ui/ChoiceChips';
import { ACTIVITIES } from '../settings/settings';
import { useSetting } from '../settings/useSetting';
import { ACTIVITY_ICONS } from './activityIcons';

export function ActivityChoice() {
  const { t } = useTranslation();
  const [activity, setActivity] = useSetting('activity');
  return (
    <ChoiceChips
      accessibleName={t('zones.activity.title')}
      options={ACTIVITIES.map((value) => ({
        value,
        label: t(`zones.activity.${value}`),
        icon: ACTIVITY_ICONS[value],
      }))}
      selectedValue={activity}
      onSelect={setActivity}
    />
  );
}
