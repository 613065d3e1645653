import type { ReactElement } from 'react';
import { expo as app } from '../../app.json';
import { ScreenFrame } from '../components/ScreenFrame';
import { ScreenHeader } from '../components/ScreenHeader';
import { DrawingSettings } from '../components/settings/DrawingSettings';
import { ProSettings } from '../components/settings/ProSettings';
import { SettingsCard } from '../components/settings/SettingsCard';
import { UiText } from '../components/UiText';
import { strings } from '../i18n';

export function SettingsScreen(): ReactElement {
  return (
    <ScreenFrame
      testID="settings-screen"
      scroll
      header={<ScreenHeader title={strings.settings.title} backTestID="settings-back" />}
    >
      <DrawingSettings />
      <ProSettings />
      <SettingsCard title={strings.settings.about}>
        <UiText variant="strong">{strings.settings.version(app.name, app.version)}</UiText>
        <UiText variant="small" color="textSecondary">
          {strings.settings.backup}
        </UiText>
        <UiText variant="small" color="textSecondary">
          {strings.settings.privacy}
        </UiText>
      </SettingsCard>
    </ScreenFrame>
  );
}
