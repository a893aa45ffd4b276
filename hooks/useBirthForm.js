import { useEffect, useRef, useState } from 'react';
import { shallow } from 'zustand/shallow';
import { createBirthDraft } from '../engine/birth/birthDraft';
import { validateBirthDraft } from '../engine/birth/validateBirthDraft';
import { useCloseScreen } from './useCloseScreen';
import { useProfileStore, useToday } from './useStores';

/** Holds, validates and saves the Birth Data form's draft of `profile`, or of a new one for null. */
export function useBirthForm(profile) {
  const saveBirthData = useProfileStore((state) => state.saveBirthData);
  const closeScreen = useCloseScreen();
  const [initialDraft] = useState(() => createBirthDraft(profile));
  const [draft, setDraft] = useState(initialDraft);
  const [saveStatus, setSaveStatus] = useState('unsaved');
  // A second tap can arrive before the render that follows the first.
  const isSavedRef = useRef(false);
  const validation = validateBirthDraft(draft, useToday());

  // An edit closes after the render that turns the discard guard off. The first save needs no
  // navigation, because the route guard replaces the onboarding screens with the tabs.
  const isEditSaved = profile !== null && saveStatus === 'saved';
  useEffect(() => {
    if (isEditSaved) {
      closeScreen();
    }
  }, [isEditSaved, closeScreen]);

  function saveDraft() {
    if (isSavedRef.current) {
      return;
    }
    try {
      saveBirthData(validation.birthData);
      isSavedRef.current = true;
      setSaveStatus('saved');
    } catch {
      setSaveStatus('failed');
    }
  }

  return {
    draft,
    setDraft,
    validation,
    saveDraft,
    hasSaveFailed: saveStatus === 'failed',
    hasUnsavedChanges: saveStatus !== 'saved' && !shallow(draft, initialDraft),
  };
}
