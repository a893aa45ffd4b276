import { useEffect, useRef } from 'react';
import { useWindowDimensions } from 'react-native';
import { SCREEN_TERMS } from '../../constants/screenTerms';
import { changeBirthMoment } from '../../engine/birth/birthDraft';
import { MAX_LABEL_LENGTH } from '../../engine/birth/profile';
import { useBirthForm } from '../../hooks/useBirthForm';
import { Caption, Title } from '../ui/AppText';
import { Banner } from '../ui/Banner';
import { Button } from '../ui/Button';
import { Divider } from '../ui/Card';
import { FormContent, Screen, ScreenFooter } from '../ui/Screen';
import { StackHeader } from '../ui/ScreenHeader';
import { DeferredContent } from '../ui/Skeleton';
import { TextField } from '../ui/TextField';
import { BirthMomentFields } from './BirthMomentFields';
import { BirthplaceFields } from './BirthplaceFields';
import { ChartPreview } from './ChartPreview';
import { DiscardGuard } from './DiscardGuard';
import { NEXT_STEP_MESSAGES } from './formMessages';

/** The share of the window kept free under the focused field, for search results and errors. */
const KEYBOARD_CLEARANCE_RATIO = 0.24;

function BirthForm({ title, profile = null, notice, children }) {
  const { height } = useWindowDimensions();
  const { draft, setDraft, validation, hasUnsavedChanges, hasSaveFailed, saveDraft } =
    useBirthForm(profile);
  const { birthData, invalidFields } = validation;
  const scrollRef = useRef(null);

  // On a small phone, a question about the selected city would appear below the visible part.
  const hasCityQuestion =
    draft.placeName !== null && ['offset', 'houseSystem'].includes(invalidFields[0]);
  useEffect(() => {
    if (hasCityQuestion) {
      requestAnimationFrame(() => scrollRef.current?.scrollToEnd());
    }
  }, [hasCityQuestion]);

  return (
    <>
      <FormContent ref={scrollRef} bottomOffset={height * KEYBOARD_CLEARANCE_RATIO}>
        <Title>{title}</Title>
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
      <Divider />
      <ScreenFooter>
        {hasSaveFailed && (
          <Banner
            variant="error"
            title="Could not save your birth data"
            message="Check that your phone has free space, then try again."
          />
        )}
        {!birthData && <Caption isCentered>{NEXT_STEP_MESSAGES[invalidFields[0]]}</Caption>}
        <Button label="Save" disabled={!birthData} onPress={saveDraft} />
      </ScreenFooter>
      <DiscardGuard isActive={hasUnsavedChanges} />
    </>
  );
}

/** Creates the birth data, or edits `profile`. `notice` precedes the fields and `children` follow. */
export function BirthFormScreen(formProps) {
  return (
    <Screen>
      <StackHeader title="Birth data" termKeys={SCREEN_TERMS.birthData} />
      <DeferredContent layout="form">
        <BirthForm {...formProps} />
      </DeferredContent>
    </Screen>
  );
}
