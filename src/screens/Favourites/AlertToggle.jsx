import { StyleSheet } from 'react-native';
import { Divider } from 'react-native-paper';
import { Notice } from '../../components/common/Notice';
import { ToggleRow } from '../../components/common/ToggleRow';

/** `isPaused` means that this phone cannot deliver the alert, such as one turned on elsewhere. */
export function AlertToggle({
  isOn,
  isPaused,
  pauseMessage = 'Paused on this phone',
  onTurnOn,
  onTurnOff,
  ...rowProps
}) {
  return (
    <>
      <Divider />
      <ToggleRow {...rowProps} isOn={isOn} onChange={isOn ? onTurnOff : onTurnOn} />
      {isOn && isPaused && (
        <Notice
          icon="pause-circle-outline"
          message={pauseMessage}
          action={{ label: 'Resume', onPress: onTurnOn }}
          style={styles.notice}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  notice: { marginBottom: 10 },
});
