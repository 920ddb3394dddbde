import { Linking, StyleSheet, View } from 'react-native';
import { ActionButton } from '../../components/common/ActionButton';
import { SectionCard } from '../../components/common/SectionCard';
import { TileRow } from '../../components/common/TileRow';
import { useChargerList } from '../../hooks/useChargerList';
import { useSnackbar } from '../../hooks/useSnackbar';
import { formatDate } from '../../utils/time';

const LICENCE_URL = 'https://datamall.lta.gov.sg/content/datamall/en/SingaporeOpenDataLicence.html';
// The day on which server/internal/district/planning_areas.json was generated.
const BOUNDARY_ACCESS_DATE = '10 Jan 2027';

/** The licence requires each dataset's name, source and access date, and a link to its text. */
export function AttributionCard() {
  const { takenAt } = useChargerList();
  const showSnackbar = useSnackbar();
  const feedAccess = takenAt
    ? `last accessed on ${formatDate(takenAt)}`
    : 'accessed every 5 minutes';
  const openLicence = () =>
    Linking.openURL(LICENCE_URL).catch(() =>
      showSnackbar({ message: 'No browser is installed on this phone.' }),
    );
  return (
    <SectionCard title="About the data" subtitle="Used under the Singapore Open Data Licence v1.0">
      <View style={styles.content}>
        <TileRow
          icon="shield-check-outline"
          title="Kosong is independent"
          description="It is not affiliated with or endorsed by the Land Transport Authority, any other agency, or any charger operator."
        />
        <TileRow
          icon="ev-station"
          title="Chargers and rates"
          description={`EV Charging Points, from the Land Transport Authority's DataMall, ${feedAccess}.`}
        />
        <TileRow
          icon="map-outline"
          title="Districts"
          description={`Master Plan 2014 planning area boundaries, from the Urban Redevelopment Authority, accessed on ${BOUNDARY_ACCESS_DATE}.`}
        />
        <ActionButton
          role="link"
          label="Read the licence"
          icon="open-in-new"
          tone="neutral"
          onPress={openLicence}
        />
      </View>
    </SectionCard>
  );
}

const styles = StyleSheet.create({
  content: { gap: 12 },
});
