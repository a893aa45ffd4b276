import { useEffect, useRef } from 'react';
import { Keyboard } from 'react-native';
import { useCitySearch } from '../../hooks/useCitySearch';
import { joinSpokenParts } from '../../utils/textFormat';
import { Banner } from '../ui/Banner';
import { TextButton } from '../ui/Button';
import { ListCard } from '../ui/Card';
import { Icon } from '../ui/Icon';
import { ListRow } from '../ui/ListRow';
import { SearchField } from '../ui/SearchField';
import { LOCATION_MESSAGES } from './formMessages';

function SearchResults({ search, onSelect, onEnterCoordinates }) {
  const { query, cities, hasDatasetFailed } = search;
  const actions = [{ label: 'Use coordinates', onPress: onEnterCoordinates }];

  if (hasDatasetFailed) {
    return (
      <Banner
        variant="error"
        message="No connection — enter coordinates manually"
        actions={actions}
      />
    );
  }
  if (query.trim() === '') {
    return null;
  }
  if (cities.length === 0) {
    return (
      <Banner
        title="No place by that name"
        message="Try the nearest larger town, or enter coordinates."
        actions={actions}
      />
    );
  }
  return (
    <ListCard>
      {cities.map((city, index) => (
        <ListRow
          key={index}
          leading={<Icon name="location-outline" />}
          title={city.name}
          subtitle={joinSpokenParts(city.region, city.countryName)}
          trailing={null}
          onPress={() => onSelect(city)}
        />
      ))}
    </ListCard>
  );
}

export function CitySearch({ onSelect, onEnterCoordinates }) {
  const { locationStatus, prepareSearch, setQuery, locateNearestCity, ...search } = useCitySearch();
  const isLocating = locationStatus === 'locating';
  const isMountedRef = useRef(false);

  useEffect(() => {
    isMountedRef.current = true;
    return () => {
      isMountedRef.current = false;
    };
  }, []);

  function selectCity(city) {
    Keyboard.dismiss();
    onSelect(city);
  }

  async function selectNearestCity() {
    const city = await locateNearestCity();
    // A position that arrives late must not replace a place that the user entered meanwhile.
    if (city && isMountedRef.current) {
      selectCity(city);
    }
  }

  return (
    <>
      <SearchField
        label="Town or city of birth"
        value={search.query}
        onChangeText={setQuery}
        onFocus={prepareSearch}
      />
      <SearchResults
        search={search}
        onSelect={selectCity}
        onEnterCoordinates={onEnterCoordinates}
      />
      {locationStatus in LOCATION_MESSAGES && (
        <Banner
          variant="error"
          icon="navigate-outline"
          message={LOCATION_MESSAGES[locationStatus]}
        />
      )}
      <TextButton
        icon="navigate-outline"
        label={isLocating ? 'Finding the nearest town…' : 'I was born near here'}
        disabled={isLocating}
        onPress={selectNearestCity}
      />
    </>
  );
}
