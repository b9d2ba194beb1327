import {useTranslation} from 'react-i18next';
import {IconButton} from '../../components/IconButton';
import {SwitchRow} from '../../components/ListRow';
import {showToast} from '../../components/toasts';
import {useVibrationCuesSetting} from './useVibrationCues';

export function VibrationCuesButton() {
  const {t} = useTranslation();
  const {isEnabled, setEnabled} = useVibrationCuesSetting();

  async function toggleCues() {
    if (await setEnabled(!isEnabled)) {
      showToast(
        t(isEnabled ? 'liveSession.cues.disabled' : 'liveSession.cues.enabled'),
      );
    }
  }

  return (
    <IconButton
      icon={isEnabled ? 'vibrate' : 'vibrate-off'}
      label={t(
        isEnabled ? 'liveSession.cues.turnOff' : 'liveSession.cues.turnOn',
      )}
      color="onHeader"
      backgroundColor={isEnabled ? 'headerControl' : undefined}
      onPress={toggleCues}
    />
  );
}

export function VibrationCuesRow() {
  const {t} = useTranslation();
  const {isEnabled, setEnabled} = useVibrationCuesSetting();
  return (
    <SwitchRow
      icon="vibrate"
      title={t('liveSession.cues.settingTitle')}
      subtitle={t('liveSession.cues.settingSubtitle')}
      value={isEnabled}
      onChange={setEnabled}
    />
  );
}
