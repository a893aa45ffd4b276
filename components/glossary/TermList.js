import { Fragment, memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../constants/theme';
import GLOSSARY from '../../content/glossary.json';
import { ASPECTS } from '../../engine/transits/aspects';
import { useIncrementalList } from '../../hooks/useIncrementalList';
import { getAspectColor } from '../../utils/astrologyColors';
import { Heading, Paragraph } from '../ui/AppText';
import { Divider } from '../ui/Card';
import { Glyph } from '../ui/Glyph';
import { Row } from '../ui/Row';

const VISIBLE_TERM_COUNT = 8;

const TermDefinition = memo(function TermDefinition({ termKey }) {
  const { term, definition } = GLOSSARY[termKey];
  return (
    <View style={styles.term}>
      <Row>
        {termKey in ASPECTS && <Glyph name={termKey} color={getAspectColor(termKey)} />}
        <Heading variant="subheading">{term}</Heading>
      </Row>
      <Paragraph>{definition}</Paragraph>
    </View>
  );
});

/** The definitions of `termKeys`, or of the whole glossary. */
export function TermList({ termKeys = Object.keys(GLOSSARY) }) {
  return useIncrementalList(termKeys, VISIBLE_TERM_COUNT).map((termKey, index) => (
    <Fragment key={termKey}>
      {index > 0 && <Divider />}
      <TermDefinition termKey={termKey} />
    </Fragment>
  ));
}

const styles = StyleSheet.create({
  term: { gap: SPACING.xs, paddingVertical: SPACING.md },
});
