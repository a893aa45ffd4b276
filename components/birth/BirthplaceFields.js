import { useState } from 'react';
import { changeCoordinates, selectBirthCity } from '../../engine/birth/birthDraft';
import { SegmentedControl } from '../ui/SegmentedControl';
import { CitySearch } from './CitySearch';
import { CoordinateFields } from './CoordinateFields';
import { OffsetField } from './OffsetField';
import { SelectedCityCard } from './SelectedCityCard';
import { ZoneNotice } from './ZoneNotice';

const ENTRY_MODES = [
  { value: 'search', label: 'Search for a place' },
  { value: 'coordinates', label: 'Enter coordinates' },
];

const EMPTY_COORDINATES = { latitudeText: '', longitudeText: '' };

export function BirthplaceFields({ draft, validation, setDraft }) {
  const { latitude, longitude, offset } = validation;
  const hasCity = draft.placeName !== null;
  const hasManualCoordinates = !hasCity && draft.latitudeText !== '';
  const [entryMode, setEntryMode] = useState(hasManualCoordinates ? 'coordinates' : 'search');
  const [isOverridingOffset, setIsOverridingOffset] = useState(false);

  const isOffsetRequested = ['failed', 'skipped'].includes(offset.zoneStatus);
  const hasOffsetField =
    entryMode === 'coordinates' || (hasCity && (isOverridingOffset || isOffsetRequested));

  function selectCity(city) {
    setIsOverridingOffset(false);
    setDraft((currentDraft) => selectBirthCity(currentDraft, city));
  }

  return (
    <>
      <SegmentedControl
        label="Birthplace"
        options={ENTRY_MODES}
        value={entryMode}
        onChange={setEntryMode}
      />
      {entryMode === 'search' && !hasCity && (
        <CitySearch onSelect={selectCity} onEnterCoordinates={() => setEntryMode('coordinates')} />
      )}
      {entryMode === 'search' && hasCity && (
        <SelectedCityCard
          placeName={draft.placeName}
          validation={validation}
          onChangeCity={() => setDraft(changeCoordinates(draft, EMPTY_COORDINATES))}
          onChangeOffset={hasOffsetField ? null : () => setIsOverridingOffset(true)}
        />
      )}
      {entryMode === 'coordinates' && (
        <CoordinateFields
          draft={draft}
          latitude={latitude}
          longitude={longitude}
          onChange={(changes) => setDraft(changeCoordinates(draft, changes))}
        />
      )}
      <ZoneNotice
        draft={draft}
        offset={offset}
        onChooseOffset={(minutes) =>
          setDraft({ ...draft, offsetText: null, chosenOffsetMinutes: minutes })
        }
      />
      {hasOffsetField && (
        <OffsetField
          offsetText={draft.offsetText}
          offset={offset}
          onChangeText={(offsetText) => setDraft({ ...draft, offsetText })}
        />
      )}
    </>
  );
}
