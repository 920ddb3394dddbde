import { Fragment, useMemo } from 'react';
import { Divider } from 'react-native-paper';
import { ChargerRow } from '../../components/charger/ChargerRow';
import { SectionCard } from '../../components/common/SectionCard';
import { useChargerList } from '../../hooks/useChargerList';
import { useFreshness } from '../../hooks/useFreshness';
import { useOpenCharger } from '../../hooks/useOpenCharger';
import { findFreeAlternatives } from '../../utils/charger';

const ALTERNATIVE_COUNT = 3;

export function FreeNearbyCard({ charger, current }) {
  const { chargers, takenAt } = useChargerList();
  const { staleTime } = useFreshness(takenAt);
  const openCharger = useOpenCharger();
  const alternatives = useMemo(
    () => findFreeAlternatives(chargers, charger, current).slice(0, ALTERNATIVE_COUNT),
    [chargers, charger, current],
  );
  if (alternatives.length === 0) {
    return null;
  }
  return (
    <SectionCard
      title={current ? `Free ${current} nearby` : 'Free nearby'}
      hasRows
      subtitle="Distances are from this charger"
    >
      {alternatives.map(alternative => (
        <Fragment key={alternative.id}>
          <Divider />
          <ChargerRow
            charger={alternative}
            current={current}
            origin={charger}
            staleTime={staleTime}
            onPress={openCharger}
          />
        </Fragment>
      ))}
    </SectionCard>
  );
}
