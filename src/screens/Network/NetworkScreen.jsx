import { SectionCard } from '../../components/common/SectionCard';
import { TextButton } from '../../components/common/TextButton';
import { ScreenHeader } from '../../components/layout/ScreenHeader';
import { ScreenView } from '../../components/layout/ScreenView';
import { NationalTotals } from './NationalTotals';
import { NetworkContent } from './NetworkContent';
import { NETWORK_SECTIONS } from './networkSections';
import { SectionRows } from './SectionRows';
import { useNetwork } from './useNetwork';

const PREVIEW_ROW_COUNT = 3;

export function NetworkScreen({ navigation }) {
  const renderSections = network =>
    Object.entries(NETWORK_SECTIONS).map(([sectionName, section]) => (
      <SectionCard
        key={sectionName}
        hasRows
        title={section.title}
        accessory={
          network[sectionName].length > 0 && (
            <TextButton
              label="See all"
              aria-label={`See all: ${section.title}`}
              onPress={() => navigation.navigate('NetworkSection', { sectionName })}
            />
          )
        }
      >
        <SectionRows section={section} items={network[sectionName].slice(0, PREVIEW_ROW_COUNT)} />
      </SectionCard>
    ));

  return (
    <ScreenView>
      <ScreenHeader title="Network" subtitle="Public charging across Singapore">
        <NationalTotals network={useNetwork().data} />
      </ScreenHeader>
      <NetworkContent renderCards={renderSections} />
    </ScreenView>
  );
}
