import { useQuery } from '@tanstack/react-query';
import { StyleSheet, View } from 'react-native';
import { Divider } from 'react-native-paper';
import { useDispatch, useSelector } from 'react-redux';
import { ALERT_ICONS } from '../../components/alert/alertIcons';
import { PermissionNotice } from '../../components/alert/PermissionNotice';
import { ChoiceChip } from '../../components/common/ChoiceChip';
import { SectionCard } from '../../components/common/SectionCard';
import { Caption } from '../../components/common/ThemedText';
import { ToggleRow } from '../../components/common/ToggleRow';
import { useAlertPermission } from '../../hooks/useAlertPermission';
import { useRuntime } from '../../hooks/useRuntime';
import {
  selectCanDeliver,
  selectDigest,
  selectEmail,
  setDigestEnabled,
  toggleDigestTopic,
} from '../../store/alertsSlice';
import { EmailForm } from './EmailForm';
import { SavedEmail } from './SavedEmail';

const TOPIC_LABELS = { newChargers: 'New chargers', priceChanges: 'Price changes' };

function TopicChoices({ topics }) {
  const dispatch = useDispatch();
  return (
    <View style={styles.topics}>
      <View role="group" aria-label="Topics" style={styles.chips}>
        {Object.entries(TOPIC_LABELS).map(([topic, label]) => (
          <ChoiceChip
            key={topic}
            label={label}
            icon={topics.includes(topic) ? 'checkbox-marked' : 'checkbox-blank-outline'}
            isSelected={topics.includes(topic)}
            onPress={() => dispatch(toggleDigestTopic(topic))}
            style={styles.chip}
          />
        ))}
      </View>
      <Caption color={topics.length > 0 ? 'onSurfaceVariant' : 'warning'}>
        {topics.length > 0
          ? 'Sent only when there is news. With the app closed, it can arrive late.'
          : 'Choose a topic, or nothing is sent.'}
      </Caption>
    </View>
  );
}

export function DigestCard() {
  const { queries } = useRuntime();
  const dispatch = useDispatch();
  const { enabled, topics } = useSelector(selectDigest);
  const email = useSelector(selectEmail);
  const canDeliver = useSelector(selectCanDeliver);
  const { data: features } = useQuery(queries.features());
  const { requestAlertPermission, refusedPermission } = useAlertPermission();
  const hasEmailSection = features?.emailDigest && (enabled || email !== null);

  async function handleChange(isOn) {
    dispatch(setDigestEnabled(isOn && (await requestAlertPermission('notifications'))));
  }

  return (
    <SectionCard title="Weekly digest" hasRows>
      <Divider />
      <ToggleRow
        icon={ALERT_ICONS.digest}
        label="Send me the digest"
        description="Mondays at 08:00"
        isOn={enabled}
        onChange={handleChange}
      />
      <PermissionNotice
        permissionName={enabled && !canDeliver ? 'notifications' : refusedPermission}
        style={styles.notice}
      />
      {enabled && <TopicChoices topics={topics} />}
      {hasEmailSection && (
        <>
          <Divider />
          <View style={styles.email}>{email ? <SavedEmail email={email} /> : <EmailForm />}</View>
        </>
      )}
    </SectionCard>
  );
}

const styles = StyleSheet.create({
  notice: { marginBottom: 12 },
  topics: { gap: 4, paddingBottom: 12 },
  chips: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 6 },
  chip: { flexGrow: 1 },
  email: { gap: 8, paddingVertical: 12 },
});
