import { StyleSheet } from 'react-native';
import { COLORS } from '../../constants/theme';
import { THEME_DAY_COUNT } from '../../engine/reading/limits';
import { MIN_THEME_COUNT } from '../../engine/reading/themes';
import { capitalizeText } from '../../utils/textFormat';
import { AppText, Heading, Overline, Paragraph } from '../ui/AppText';
import { Card, Divider } from '../ui/Card';
import { ProgressBar } from '../ui/ProgressBar';
import { Row, RowFill } from '../ui/Row';

function ThemeRows({ themes, readingCount, color }) {
  return themes.map(({ name, count }) => (
    <Row key={name}>
      <AppText aria-label={`${name}, ${count} times`} style={styles.name}>
        {name} <AppText color={COLORS.textMuted}>×{count}</AppText>
      </AppText>
      <RowFill>
        <ProgressBar fraction={count / readingCount} colors={[color, color]} />
      </RowFill>
    </Row>
  ));
}

function getHeadline({ focusAreas, planets }) {
  const [topTheme] = [...focusAreas, ...planets];
  if (!topTheme) {
    return 'Themes are still forming';
  }
  const verb = topTheme.name === 'relationships' ? 'keep' : 'keeps';
  return `${capitalizeText(topTheme.name)} ${verb} returning`;
}

export function ThemesCard({ themes }) {
  const { focusAreas, planets, readingCount } = themes;
  return (
    <Card isHero>
      <Overline>Themes · last {THEME_DAY_COUNT} days</Overline>
      <Heading>{getHeadline(themes)}</Heading>
      {focusAreas.length + planets.length === 0 && (
        <Paragraph>
          A Focus area or a planet appears here once it has shaped {MIN_THEME_COUNT} of your
          readings.
        </Paragraph>
      )}
      <ThemeRows themes={focusAreas} readingCount={readingCount} color={COLORS.goldLight} />
      {focusAreas.length > 0 && planets.length > 0 && <Divider />}
      <ThemeRows themes={planets} readingCount={readingCount} color={COLORS.violet} />
    </Card>
  );
}

const styles = StyleSheet.create({
  name: { minWidth: 144, flexShrink: 1 },
});
