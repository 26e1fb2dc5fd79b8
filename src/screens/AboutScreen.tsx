import {useTranslation} from 'react-i18next';
import {version} from '../../package.json';
import {LicenseList} from '../components/about/LicenseList';
import {Column, Row, Screen, Text} from '../components/controls';
import {AppMark} from '../components/workspaces/AppMark';

export function AboutScreen() {
  const {t} = useTranslation('shell');
  return (
    <Screen title={t('about.title')}>
      <Row gap="lg">
        <AppMark size={60} />
        <Column grow gap="xs">
          <Text variant="title">{t('appName')}</Text>
          <Text variant="secondary" color="textTertiary">
            {t('about.version', {version})}
          </Text>
        </Column>
      </Row>
      <Text color="textSecondary">{t('about.description')}</Text>
      <LicenseList />
    </Screen>
  );
}
