import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useAppDispatch, useAppSelector } from '../../hooks/useAppStore';
import { strings } from '../../i18n';
import { settingsChanged } from '../../store/settingsSlice';
import { PRESSURE_FEELS } from '../../types/settings';
import { SegmentedChoice } from '../SegmentedChoice';
import { SwitchRow } from '../SwitchRow';
import { UiText } from '../UiText';
import { SettingsCard } from './SettingsCard';

const FEEL_SEGMENTS = PRESSURE_FEELS.map((value) => ({
  value,
  label: strings.settings.pressureFeels[value],
  testID: `settings-pressure-${value}`,
}));

export function DrawingSettings(): ReactElement {
  const settings = useAppSelector((state) => state.settings);
  const dispatch = useAppDispatch();

  return (
    <SettingsCard title={strings.settings.drawing}>
      <SwitchRow
        label={strings.settings.leftHanded}
        hint={strings.settings.leftHandedHint}
        testID="settings-left-handed"
        value={settings.leftHanded}
        onChange={(leftHanded) => dispatch(settingsChanged({ leftHanded }))}
      />
      <SwitchRow
        label={strings.settings.stylusOnly}
        hint={strings.settings.stylusOnlyHint}
        testID="settings-stylus-only"
        value={settings.stylusOnly}
        onChange={(stylusOnly) => dispatch(settingsChanged({ stylusOnly }))}
      />
      <View>
        <UiText variant="strong">{strings.settings.pressure}</UiText>
        <UiText variant="small" color="textSecondary">
          {strings.settings.pressureHint}
        </UiText>
      </View>
      <SegmentedChoice
        label={strings.settings.pressure}
        segments={FEEL_SEGMENTS}
        value={settings.pressureFeel}
        onChange={(pressureFeel) => dispatch(settingsChanged({ pressureFeel }))}
      />
    </SettingsCard>
  );
}
