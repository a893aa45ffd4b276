import { useEffect, useRef, useState } from 'react';
import { useWindowDimensions } from 'react-native';
import { shallow } from 'zustand/shallow';
import { SCREEN_TERMS } from '../../constants/screenTerms';
import { changeBirthMoment, createBirthDraft } from '../../engine/birth/birthDraft';
import { MAX_LABEL_LENGTH } from '../../engine/birth/profile';
import { validateBirthDraft } from '../../engine/birth/validateBirthDraft';
import { useCloseScreen } from '../../hooks/useCloseScreen';
import { useProfileStore, useToday } from '../../hooks/useStores';
import { Caption, Heading } from '../ui/AppText';
import { Banner } from '../ui/Banner';
import { Button } from '../ui/Button';
import { FormContent, Screen, ScreenFooter } from '../ui/Screen';
import { StackHeader } from '../ui/ScreenHeader';
import { TextField } from '../ui/TextField';
import { BirthMomentFields } from './BirthMomentFields';
import { BirthplaceFields } from './BirthplaceFields';
import { ChartPreview } from './ChartPreview';
import { DiscardGuard } from './DiscardGuard';
import { NEXT_STEP_MESSAGES } from './formMessages';

/** The share of the window kept free under the focused field, for search results and errors. */
const KEYBOARD_CLEARANCE_RATIO = 0.24;

/** Creates the birth data, or edits `profile`. `notice` precedes the fields and `children` follow. */
export function BirthForm({ title, profile = null, notice, children }) {
  const { height } = useWindowDimensions();
  const saveBirthData = useProfileStore((state) => state.saveBirthData);
  const [initialDraft] = useState(() => createBirthDraft(profile));
  const [draft, setDraft] = useState(initialDraft);
  const [saveStatus, setSaveStatus] = useState('unsaved');
  // A second tap can arrive before the render that follows the first.
  const isSavedRef = useRef(false);

  const validation = validateBirthDraft(draft, useToday());
  const { birthData, invalidFields } = validation;

  // An edit closes after the render that turns the discard guard off. The first save needs no
  // navigation, because the route guard replaces the onboarding screens with the tabs.
  const closeScreen = useCloseScreen();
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
      saveBirthData(birthData);
    } catch {
      setSaveStatus('failed');
      return;
    }
    isSavedRef.current = true;
    setSaveStatus('saved');
  }

  return (
    <Screen>
      <StackHeader title="Birth data" termKeys={SCREEN_TERMS.birthData} />
      <FormContent bottomOffset={height * KEYBOARD_CLEARANCE_RATIO}>
        <Heading variant="title">{title}</Heading>
        {notice}
        <TextField
          label="Name (optional)"
          value={draft.label}
          maxLength={MAX_LABEL_LENGTH}
          autoCapitalize="words"
          autoCorrect={false}
          enterKeyHint="done"
          onChangeText={(label) => setDraft({ ...draft, label })}
        />
        <BirthMomentFields
          draft={draft}
          invalidFields={invalidFields}
          onChange={(changes) => setDraft(changeBirthMoment(draft, changes))}
        />
        <BirthplaceFields draft={draft} validation={validation} setDraft={setDraft} />
        {invalidFields.includes('houseSystem') && (
          <Banner
            variant="error"
            title="Too near the pole for Placidus"
            message="Placidus houses are unreliable beyond 66.5° of latitude. Whole Sign works everywhere."
            actions={[
              {
                label: 'Use Whole Sign',
                onPress: () => setDraft({ ...draft, houseSystem: 'whole' }),
              },
            ]}
          />
        )}
        {birthData && <ChartPreview birthData={birthData} />}
        {children}
      </FormContent>
      <ScreenFooter>
        {saveStatus === 'failed' && (
          <Banner
            variant="error"
            title="Could not save your birth data"
            message="Check that your phone has free space, then try again."
          />
        )}
        {!birthData && <Caption isCentered>{NEXT_STEP_MESSAGES[invalidFields[0]]}</Caption>}
        <Button label="Save" disabled={!birthData} onPress={saveDraft} />
      </ScreenFooter>
      <DiscardGuard isActive={saveStatus !== 'saved' && !shallow(draft, initialDraft)} />
    </Screen>
  );
}
