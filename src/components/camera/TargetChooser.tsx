import type { NearbyMemory } from '@thenabouts/domain';

import { GroupedList, Icon, ListRow, ModalSheet } from '@/components/common';
import type { Sighting } from '@/models/sighting';

import { formatSightingDetails, getSightingIcon } from './sightingLabels';

interface TargetChooserProps {
  sightings: Sighting[];
  onSelect: (memory: NearbyMemory) => void;
  onClose: () => void;
}

/** Lists the memories that share one marker. */
export function TargetChooser({ sightings, onSelect, onClose }: TargetChooserProps) {
  return (
    <ModalSheet isVisible title="In this direction" onClose={onClose} testID="target-chooser">
      <GroupedList>
        {sightings.map((sighting) => (
          <ListRow
            key={sighting.memory.id}
            title={sighting.memory.title}
            subtitle={formatSightingDetails(sighting)}
            leading={<Icon name={getSightingIcon(sighting)} color="accentText" />}
            onPress={() => onSelect(sighting.memory)}
          />
        ))}
      </GroupedList>
    </ModalSheet>
  );
}
