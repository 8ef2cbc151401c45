import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useStore } from 'zustand';
import { LANGUAGES } from '../../../domain/language';
import { ListCard } from '../../components/Card';
import { IconDisc } from '../../components/Icon';
import { ListRow } from '../../components/ListRow';
import { ScreenLayout } from '../../components/ScreenLayout';
import { ScreenScroll } from '../../components/ScreenScroll';
import { SectionHeading } from '../../components/SectionHeading';
import { useRuntime } from '../../providers/RuntimeContext';

const LANGUAGE_OPTIONS = ['system', ...LANGUAGES] as const;
const THEME_OPTIONS = [
  { theme: 'system', icon: 'theme-light-dark', tone: 'neutral' },
  { theme: 'light', icon: 'white-balance-sunny', tone: 'warning' },
  { theme: 'dark', icon: 'weather-night', tone: 'accent' },
] as const;

export function AppearanceScreen() {
  const { t } = useTranslation();
  const { preferences } = useRuntime();
  const current = useStore(preferences);

  return (
    <ScreenLayout title={t('profile.menu.Appearance')}>
      <ScreenScroll>
        <View role="radiogroup" aria-label={t('profile.language')}>
          <SectionHeading title={t('profile.language')} />
          <ListCard>
            {LANGUAGE_OPTIONS.map(language => (
              <ListRow
                key={language}
                title={t(`profile.languages.${language}`)}
                isSelected={language === current.language}
                onPress={() => preferences.setState({ language })}
              />
            ))}
          </ListCard>
        </View>
        <View role="radiogroup" aria-label={t('profile.theme')}>
          <SectionHeading title={t('profile.theme')} />
          <ListCard>
            {THEME_OPTIONS.map(({ theme, icon, tone }) => (
              <ListRow
                key={theme}
                title={t(`profile.themes.${theme}`)}
                leading={<IconDisc name={icon} tone={tone} size={32} />}
                isSelected={theme === current.theme}
                onPress={() => preferences.setState({ theme })}
              />
            ))}
          </ListCard>
        </View>
      </ScreenScroll>
    </ScreenLayout>
  );
}
