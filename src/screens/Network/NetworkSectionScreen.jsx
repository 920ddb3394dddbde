import { SectionCard } from '../../components/common/SectionCard';
import { ScreenHeader } from '../../components/layout/ScreenHeader';
import { ScreenView } from '../../components/layout/ScreenView';
import { formatQuantity } from '../../utils/format';
import { NetworkContent } from './NetworkContent';
import { NETWORK_SECTIONS } from './networkSections';
import { SectionRows } from './SectionRows';

export function NetworkSectionScreen({ route }) {
  const { sectionName } = route.params;
  const section = NETWORK_SECTIONS[sectionName];
  return (
    <ScreenView>
      <ScreenHeader hasBackButton title={section.title} subtitle={section.description} />
      <NetworkContent
        renderCards={network => (
          <SectionCard hasRows title={formatQuantity(network[sectionName].length, 'result')}>
            <SectionRows section={section} items={network[sectionName]} />
          </SectionCard>
        )}
      />
    </ScreenView>
  );
}
