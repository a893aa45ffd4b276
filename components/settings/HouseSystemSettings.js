import { useState } from 'react';
import { supportsPlacidus } from '../../engine/chart/houses';
import { useProfile, useProfileStore } from '../../hooks/useStores';
import { Banner } from '../ui/Banner';
import { SegmentedControl } from '../ui/SegmentedControl';
import { SettingsGroup } from './SettingsGroup';

export function HouseSystemSettings() {
  const { houseSystem, latitude } = useProfile();
  const setHouseSystem = useProfileStore((state) => state.setHouseSystem);
  const [hasFailed, setHasFailed] = useState(false);
  const isPolar = !supportsPlacidus(latitude);
  const options = [
    { value: 'placidus', label: 'Placidus', disabled: isPolar },
    { value: 'whole', label: 'Whole Sign' },
  ];

  function changeHouseSystem(value) {
    try {
      setHouseSystem(value);
      setHasFailed(false);
    } catch {
      setHasFailed(true);
    }
  }

  return (
    <SettingsGroup title="House system">
      <SegmentedControl
        label="House system"
        options={options}
        value={houseSystem}
        onChange={changeHouseSystem}
      />
      {isPolar && (
        <Banner message="You were born beyond 66.5° of latitude, where Placidus houses are unreliable." />
      )}
      {hasFailed && (
        <Banner variant="error" message="Could not change the house system. Try again." />
      )}
    </SettingsGroup>
  );
}
