import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { City } from '@/api/generated';
import { Icon } from '@/components/Icon';
import { ListRow } from '@/components/ListRow';

import { useStationDescription } from './use-station-description';

interface CityRowProps {
  city: City;
  selected?: boolean;
  onSelect: (city: City) => void;
}

export function CityRow({ city, selected = false, onSelect }: CityRowProps): ReactElement {
  const { t } = useTranslation();
  const stationDescription = useStationDescription(city);
  return (
    <ListRow
      title={city.name}
      subtitle={stationDescription}
      aria-label={[city.name, ...(selected ? [t('myCity')] : []), stationDescription].join(', ')}
      trailing={selected ? <Icon name="checkmark-circle" size={24} /> : undefined}
      onPress={() => onSelect(city)}
    />
  );
}
