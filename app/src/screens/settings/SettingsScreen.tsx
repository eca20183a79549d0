import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ListRow, Screen, ScrollBody, SectionHeading, Segmented, type IconName } from '../../components';
import { useSession } from '../../hooks/useSession';
import type { ScreenPropsOf } from '../../navigation/types';
import { THEME_CHOICES, useThemeChoice, type ThemeChoice } from '../../theme';
import { ServerForm } from './ServerForm';

const THEME_ICONS: Record<ThemeChoice, IconName> = {
  system: 'phone-portrait-outline',
  light: 'sunny-outline',
  dark: 'moon-outline',
};

export function SettingsScreen({ navigation }: ScreenPropsOf<'Settings'>): ReactElement {
  const { t } = useTranslation();
  const { timer } = useSession();
  const theme = useThemeChoice((state) => state.choice);
  return (
    <Screen title={t('settings.title')}>
      <ScrollBody>
        <SectionHeading title={t('settings.appearance')} />
        <Segmented
          label={t('settings.appearance')}
          options={THEME_CHOICES.map((value) => ({
            value,
            icon: THEME_ICONS[value],
            label: t(`settings.theme.${value}`),
          }))}
          value={theme}
          onChange={(choice) => useThemeChoice.setState({ choice })}
        />

        <SectionHeading title={t('settings.server.title')} />
        <ServerForm />

        <SectionHeading title={t('settings.timers')} />
        <ListRow
          icon="stopwatch-outline"
          title={t(timer ? 'settings.myMeets' : 'settings.signIn')}
          detail={timer ? t('settings.signedInAs', { email: timer.email }) : t('settings.signInHint')}
          onPress={() => navigation.navigate(timer ? 'MyMeets' : 'SignIn')}
        />
      </ScrollBody>
    </Screen>
  );
}
