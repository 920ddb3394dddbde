import { StyleSheet } from 'react-native';
import { Divider } from 'react-native-paper';
import { Notice } from '../../components/common/Notice';
import { ToggleRow } from '../../components/common/ToggleRow';

/** `pauseMessage` says why an alert that is on cannot be delivered, and is otherwise null. */
export function AlertToggle({ isOn, pauseMessage, onTurnOn, onTurnOff, ...rowProps }) {
  return (
    <>
      <Divider />
      <ToggleRow {...rowProps} isOn={isOn} onChange={isOn ? onTurnOff : onTurnOn} />
      {pauseMessage && (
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
